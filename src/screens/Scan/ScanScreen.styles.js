import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles(() => ({
  filters: { padding: spacing.lg, paddingBottom: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  footnote: { padding: spacing.xl },
}));
