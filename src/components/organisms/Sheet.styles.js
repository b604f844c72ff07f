import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  wrapper: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1 },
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
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, paddingTop: spacing.xs },
}));
