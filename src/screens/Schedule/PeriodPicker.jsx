import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import {
  DAY_END,
  formatMinutes,
  MINUTES_PER_DAY,
  padTimePart,
  parseTime,
} from '@domain/scheduleTime';
import { PickerCell } from './PickerCell';
import { useStyles } from './ScheduleScreen.styles';

const COLUMN_COUNT = 6;
const FIELDS = ['start', 'end'];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const MAX_MINUTES_BY_FIELD = { start: MINUTES_PER_DAY - 1, end: MINUTES_PER_DAY };

function TimeField({ label, time, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-label={`${label} ${time}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.timeField, isSelected && styles.selectedTimeField]}
    >
      <>
        <AppText variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
          {label}
        </AppText>
        <AppText
          variant="metric"
          color={isSelected ? 'primary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {time}
        </AppText>
      </>
    </TouchableRipple>
  );
}

/** Picks the `start` and `end` of `period`: one tap for the hour, one for the minutes. */
export function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation('schedule');
  const styles = useStyles();
  const [field, setField] = useState('start');
  const totalMinutes = parseTime(period[field]);
  const selectedHour = Math.floor(totalMinutes / 60);
  const selectedMinute = totalMinutes % 60;

  const isAllowed = (minutes) => minutes >= 0 && minutes <= MAX_MINUTES_BY_FIELD[field];
  const createCellProps = (minutes) => ({
    disabled: !isAllowed(minutes),
    onPress: () => onChange({ ...period, [field]: formatMinutes(minutes) }),
  });

  function selectDayEnd() {
    setField('end');
    onChange({ ...period, end: DAY_END });
  }

  return (
    <Stack gap="md">
      <Row role="radiogroup" aria-label={t('picker.period')}>
        {FIELDS.map((name) => (
          <TimeField
            key={name}
            label={t(`picker.${name}`)}
            time={period[name]}
            isSelected={name === field}
            onPress={() => setField(name)}
          />
        ))}
      </Row>
      <View role="radiogroup" aria-label={t('picker.hours')} style={styles.pickerGrid}>
        {HOURS.map((hour) => (
          <PickerCell
            key={hour}
            columnCount={COLUMN_COUNT}
            text={padTimePart(hour)}
            label={t('picker.hour', { value: padTimePart(hour) })}
            checked={hour === selectedHour}
            {...createCellProps(hour * 60 + selectedMinute)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('picker.minutes')} style={styles.pickerGrid}>
        {MINUTES.map((minute) => (
          <PickerCell
            key={minute}
            columnCount={COLUMN_COUNT}
            text={`:${padTimePart(minute)}`}
            label={t('picker.minute', { value: padTimePart(minute) })}
            checked={minute === selectedMinute}
            {...createCellProps(selectedHour * 60 + minute)}
          />
        ))}
      </View>
      <View style={styles.pickerGrid}>
        <PickerCell
          role="button"
          columnCount={3}
          text={t('picker.earlier')}
          {...createCellProps(totalMinutes - 1)}
        />
        <PickerCell
          role="button"
          columnCount={3}
          text={t('picker.later')}
          {...createCellProps(totalMinutes + 1)}
        />
        <PickerCell
          columnCount={3}
          text={t('picker.dayEnd')}
          checked={period.end === DAY_END}
          onPress={selectDayEnd}
        />
      </View>
    </Stack>
  );
}
