import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles(() => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
