import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  shrinkingText: { flexShrink: 1 },
  forcedCard: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.force },
  hint: { paddingHorizontal: spacing.xs },
  wideField: { flex: 2 },
  field: { flex: 1 },
  formula: {
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.xs, marginLeft: -spacing.sm },
  fieldButton: { minHeight: 58 },
  summary: { backgroundColor: colors.background },
}));
