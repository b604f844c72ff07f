import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  raisedFooter: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
