import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  formatToggle: { minWidth: 124, justifyContent: 'center' },
  emptyCard: { paddingTop: spacing.sm },
  kindRow: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryContainer,
  },
  pointRow: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  terminal: { minWidth: 40 },
  result: { maxWidth: '40%' },
  recordRow: { gap: 0, paddingRight: spacing.xs },
  recordText: { paddingLeft: spacing.lg, paddingVertical: spacing.md },
}));
