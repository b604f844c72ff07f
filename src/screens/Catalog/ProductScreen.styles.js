import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  illustration: { paddingVertical: spacing.xs, backgroundColor: colors.primaryContainer },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figures: { gap: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  figure: { width: '50%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
