import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing, TOUCH_TARGET } from '@themes/tokens';

const WEEKDAY_LABEL_WIDTH = 44;
const HOUR_LABEL_WIDTH = 24;

export const useStyles = createUseStyles((colors) => ({
  week: { padding: spacing.sm },
  hourAxis: {
    marginLeft: spacing.sm + WEEKDAY_LABEL_WIDTH - HOUR_LABEL_WIDTH / 2,
    marginRight: spacing.sm - HOUR_LABEL_WIDTH / 2,
    paddingTop: spacing.xs,
  },
  hourLabel: { width: HOUR_LABEL_WIDTH },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  selectedDay: { backgroundColor: colors.primaryContainer },
  weekdayLabel: { width: WEEKDAY_LABEL_WIDTH },
  track: { flex: 1, height: 30, borderRadius: 6, backgroundColor: colors.neutralContainer },
  selectedTrack: { backgroundColor: colors.surface },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, borderRadius: 6 },
  syncedBar: { backgroundColor: colors.primary },
  unsyncedBar: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  removedBar: { borderWidth: 2, borderStyle: 'dotted', borderColor: colors.error },

  entry: { minHeight: 56, paddingLeft: spacing.lg, paddingRight: spacing.md },
  entryText: { paddingVertical: spacing.md, gap: 2 },
  entryTitleRow: { rowGap: spacing.xs },
  entryBadges: { flexShrink: 1 },
  removedEntry: { paddingRight: 0 },
  removedTitle: { textDecorationLine: 'line-through' },

  pickerCell: { minHeight: TOUCH_TARGET, padding: 2, borderRadius: radius.md },
  pickerFace: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md - 2,
    backgroundColor: colors.neutralContainer,
  },
  markedPickerFace: { borderWidth: 2, borderColor: colors.primary },
  selectedPickerFace: { backgroundColor: colors.primary },
  disabledPickerFace: { backgroundColor: 'transparent', opacity: 0.6 },
  pickerGrid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  calendar: { marginHorizontal: -spacing.sm },
  timeField: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTimeField: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
