import { useTranslation } from 'react-i18next';
import { parseISO } from 'date-fns/parseISO';
import { capitalizeText } from '@i18n/capitalizeText';
import { describeError } from '@i18n/describeError';
import { useFormatter } from '@i18n/useFormatter';

const RULE_ERROR_CODES = ['emptySlot', 'slotOverlap', 'slotLimit', 'exceptionLimit'];

/** The wording of weekdays, slots, dates and refused edits. */
export function useScheduleText() {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatter();

  const describeWeekday = (weekday) => t(`weekdays.${weekday}`);
  const describeSlot = ({ start, end }) => `${start}\u00A0–\u00A0${end}`;

  function describeDate(date, pattern = 'EEE d MMM yyyy') {
    // parseISO reads a date as local midnight; `new Date` reads it as UTC, which shifts the day.
    return capitalizeText(formatDate(parseISO(date), pattern));
  }

  function describeEditError(error) {
    if (!RULE_ERROR_CODES.includes(error.code)) return describeError(t, error);
    const { weekday, limit } = error.details;
    const day = weekday && describeWeekday(weekday);
    return t(`errors.${error.code}`, { day, limit, slot: describeSlot(error.details) });
  }

  return {
    describeWeekday,
    describeSlot,
    describeEditError,
    describeSlots: (slots) => slots.map(describeSlot).join(', ') || t('noSlots'),
    describeChannel: ({ name, channel }) => name.trim() || t('unnamedChannel', { channel }),
    describeDate,
  };
}
