import { matchPattern } from './predicates';

/** What a clock that was never set shows. */
const UNSET_CLOCK_TIME = '1970-01-01T00:00:00';

const hasDateFormat = matchPattern(/^\d{4}-\d\d-\d\d$/);
const isTimeOfDay = matchPattern(/^([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/);

/** Whether `value` is `YYYY-MM-DD` and in the calendar. Date alone reads 31 February as March. */
export function isExistingDate(value) {
  if (!hasDateFormat(value)) return false;
  const [year, month, day] = value.split('-').map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
}

/** Returns `isoTime`, or the start of 1970 in its zone when its date or time does not exist. */
export function replaceImpossibleTime(isoTime) {
  const [date, timeOfDay] = isoTime.slice(0, UNSET_CLOCK_TIME.length).split('T');
  if (isExistingDate(date) && isTimeOfDay(timeOfDay)) return isoTime;
  return UNSET_CLOCK_TIME + isoTime.slice(UNSET_CLOCK_TIME.length);
}
