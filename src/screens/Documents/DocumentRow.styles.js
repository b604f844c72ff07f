import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  text: { flexGrow: 1, flexBasis: 110, gap: 2 },
  action: { minWidth: 96 },
  track: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralContainer,
  },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
  percentage: { minWidth: 44, fontVariant: ['tabular-nums'] },
}));
