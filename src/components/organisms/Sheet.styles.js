import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  layer: { flex: 1 },
  wrapper: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper passes a height on to the inner of its two layers, but not a flex.
  container: { height: '100%' },
  keyboardArea: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  title: { flex: 1 },
  footer: {
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.border },
}));
