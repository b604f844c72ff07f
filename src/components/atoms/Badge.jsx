import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing } from '@themes/tokens';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Row';
import { TONE_COLORS } from './toneColors';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon ? <AppIcon name={icon} size={14} color={content} /> : null}
      <AppText variant="badge" color={content} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
