import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { AppText } from '@components/atoms/AppText';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { WEEKDAYS } from '@domain/scheduleTime';
import { capitalizeText } from '@i18n/capitalizeText';
import { useFormatter } from '@i18n/useFormatter';
import { spacing, TOUCH_TARGET } from '@themes/tokens';
import { getCellWidth, PickerCell } from './PickerCell';
import { useStyles } from './ScheduleScreen.styles';

const MIN_WEEK_WIDTH = WEEKDAYS.length * TOUCH_TARGET + 2 * spacing.sm;
// Every month takes the same height, so that the month buttons stay under the finger.
const GRID_HEIGHT = 6 * TOUCH_TARGET;

/**
 * Picks dates from `minDate` on, one month at a time; `markedDates` are already exception days. On a
 * screen too narrow for seven touch targets, the days fill six columns and carry their weekday.
 */
export function Calendar({ minDate, selectedDates, markedDates, onToggle }) {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const hasWeekRows = useWindowDimensions().width >= MIN_WEEK_WIDTH;
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(startOfMonth(parseISO(minDate)), monthOffset);
  const monthTitle = capitalizeText(formatDate(month, 'LLLL yyyy'));
  const columnCount = hasWeekRows ? 7 : 6;
  const cellStyle = { width: getCellWidth(columnCount) };
  const leadingWeekdays = hasWeekRows ? WEEKDAYS.slice(0, getISODay(month) - 1) : [];

  function renderDay(day) {
    const date = formatDate(day, 'yyyy-MM-dd');
    const isMarked = markedDates.includes(date);
    const label = formatDate(day, 'PPPP');
    return (
      <PickerCell
        key={date}
        role="checkbox"
        columnCount={columnCount}
        text={formatDate(day, 'd')}
        caption={hasWeekRows ? null : t(`shortWeekdays.${getISODay(day)}`)}
        label={isMarked ? t('exception.markedDate', { date: label }) : label}
        isMarked={isMarked}
        checked={selectedDates.includes(date)}
        disabled={date < minDate}
        onPress={() => onToggle(date)}
      />
    );
  }

  return (
    <Stack style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label={t('picker.previousMonth')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText variant="heading" aria-live="polite">
          {monthTitle}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('picker.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      {hasWeekRows ? (
        <View aria-hidden style={styles.pickerGrid}>
          {WEEKDAYS.map((weekday) => (
            <AppText
              key={weekday}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={cellStyle}
            >
              {t(`shortWeekdays.${weekday}`)}
            </AppText>
          ))}
        </View>
      ) : null}
      <View style={[styles.pickerGrid, { minHeight: GRID_HEIGHT }]}>
        {leadingWeekdays.map((weekday) => (
          <View key={weekday} style={cellStyle} />
        ))}
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </Stack>
  );
}
