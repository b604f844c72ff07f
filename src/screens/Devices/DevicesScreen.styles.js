import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  noticesContent: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  row: { marginTop: spacing.md },
  rowContent: { padding: spacing.md, paddingLeft: spacing.lg },
  rowText: { gap: 2 },
  nameLine: { rowGap: 2 },
  shrinkingText: { flexShrink: 1 },
  swipeActions: { paddingLeft: spacing.sm },
  swipeAction: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  primarySwipeAction: { backgroundColor: colors.primaryContainer },
  errorSwipeAction: { backgroundColor: colors.errorContainer },
}));
