import { StyleSheet } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { spacing } from '@themes/tokens';

/** `detail` is a short text at the right edge; `action` holds the props of a Button there. */
export function SectionHeader({ title, detail, action, style }) {
  return (
    <Row style={[styles.header, action && styles.headerWithAction, style]}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail === undefined ? null : (
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action ? <Button variant="text" {...action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  headerWithAction: { paddingRight: 0, paddingTop: 0, marginVertical: -spacing.sm },
  title: { flex: 1 },
});
