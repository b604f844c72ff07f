import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

export const useStyles = createUseStyles(() => ({
  listHeader: { padding: spacing.lg, paddingBottom: spacing.md },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  limitField: { flex: 1 },
}));
