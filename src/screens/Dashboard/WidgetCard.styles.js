import { createUseStyles } from '@themes/createUseStyles';
import { spacing } from '@themes/tokens';

const OVERLAY = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const useStyles = createUseStyles((colors) => ({
  card: { flexGrow: 1, paddingVertical: spacing.md },
  fill: { flex: 1 },
  tile: { flexGrow: 1 },
  gauge: { flexGrow: 1, marginTop: spacing.xs, alignItems: 'center', justifyContent: 'center' },
  gaugeCenter: {
    ...OVERLAY,
    justifyContent: 'center',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  gaugeLimits: { paddingHorizontal: spacing.md },
  trendAxis: { maxWidth: '50%' },
  trendChart: { marginTop: spacing.sm },
  trendOverlay: {
    ...OVERLAY,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  trendNote: { paddingHorizontal: spacing.sm, backgroundColor: colors.surface },
}));
