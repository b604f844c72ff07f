import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { isChanged, isKept } from '@domain/scheduleChanges';
import { filterByWeekday } from '@domain/scheduleContent';
import { MINUTES_PER_DAY, padTimePart, parseTime, WEEKDAYS } from '@domain/scheduleTime';
import { useStyles } from './ScheduleScreen.styles';
import { useScheduleText } from './useScheduleText';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const GRID_HOURS = AXIS_HOURS.slice(1, -1);

function formatDayPercentage(minutes) {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

function SlotBar({ entry: { start, end, status } }) {
  const styles = useStyles();
  const extent = {
    left: formatDayPercentage(parseTime(start)),
    width: formatDayPercentage(parseTime(end) - parseTime(start)),
  };
  return <View style={[styles.bar, styles[`${status}Bar`], extent]} />;
}

function DayRow({ weekday, entries, isSelected, onPress }) {
  const { t } = useTranslation('schedule');
  const { describeSlots, describeWeekday } = useScheduleText();
  const styles = useStyles();
  const labelParts = [
    describeWeekday(weekday),
    describeSlots(entries.filter(isKept)),
    ...(entries.some(isChanged) ? [t('statuses.unsynced')] : []),
  ];
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={labelParts.join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <>
        <AppText
          variant="label"
          color={isSelected ? 'primary' : 'text'}
          maxFontSizeMultiplier={1.3}
          style={styles.weekdayLabel}
        >
          {t(`shortWeekdays.${weekday}`)}
        </AppText>
        <View style={[styles.track, isSelected && styles.selectedTrack]}>
          {GRID_HOURS.map((hour) => (
            <View key={hour} style={[styles.gridLine, { left: formatDayPercentage(hour * 60) }]} />
          ))}
          {entries.map((entry) => (
            <SlotBar key={entry.start} entry={entry} />
          ))}
        </View>
      </>
    </TouchableRipple>
  );
}

/** The slot `entries` of a week on a 24-hour axis, one selectable row per weekday. */
export function WeekView({ entries, selectedWeekday, onSelect }) {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  return (
    <Card padded={false} role="radiogroup" aria-label={t('week')} style={styles.week}>
      <Row justify="space-between" aria-hidden style={styles.hourAxis}>
        {AXIS_HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.hourLabel}
          >
            {padTimePart(hour)}
          </AppText>
        ))}
      </Row>
      {WEEKDAYS.map((weekday) => (
        <DayRow
          key={weekday}
          weekday={weekday}
          entries={filterByWeekday(entries, weekday)}
          isSelected={weekday === selectedWeekday}
          onPress={() => onSelect(weekday)}
        />
      ))}
    </Card>
  );
}
