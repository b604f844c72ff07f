import { createUseStyles } from '@themes/createUseStyles';
import { spacing, TOUCH_TARGET } from '@themes/tokens';

export const useStyles = createUseStyles(() => ({
  orderList: { gap: spacing.md, padding: spacing.lg },
  orderRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  orderRowBody: { flex: 1, paddingVertical: spacing.md },
  handle: { width: TOUCH_TARGET, height: 64, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.38 },
}));
