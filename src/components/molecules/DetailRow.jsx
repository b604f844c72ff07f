import { StyleSheet } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { spacing } from '@themes/tokens';

/** A read-only label and value in a ListGroup. */
export function DetailRow({ label, value }) {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2, columnGap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  value: { flexShrink: 1 },
});
