import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

export const useStyles = createUseStyles((colors) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  pinnedBanner: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  banner: { marginTop: spacing.md },
  sectionHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { minHeight: 66, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  terminal: {
    minWidth: 46,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    borderRadius: radius.sm,
    backgroundColor: colors.primaryContainer,
  },
  value: { maxWidth: '40%' },
  progressTrack: {
    flexDirection: 'row',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.headerTrack,
  },
  progressOk: { backgroundColor: colors.headerSuccess },
  progressFault: { backgroundColor: colors.headerError },
  progressText: { rowGap: 0 },
}));
