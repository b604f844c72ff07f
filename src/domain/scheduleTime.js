// Schedule times are `HH:MM` and dates `YYYY-MM-DD` on the controller's clock. They stay strings,
// which sort chronologically and which the phone's time zone cannot shift.

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DAY_START = '00:00';
export const DAY_END = '24:00';
export const MINUTES_PER_DAY = 24 * 60;

const MINUTE_MS = 60_000;
const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

/** Returns the minutes from midnight to `time`. */
export function parseTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

export function padTimePart(value) {
  return String(value).padStart(2, '0');
}

/** The inverse of parseTime. */
export function formatMinutes(minutes) {
  return `${padTimePart(Math.floor(minutes / 60))}:${padTimePart(minutes % 60)}`;
}

/**
 * Compares the controller's `localTime` with the wall clock that the phone shows at `phoneDate`.
 * `today` is the controller's date, or the phone's when that clock is unset or days off.
 */
export function compareClocks(localTime, phoneDate) {
  const phoneWallTime = phoneDate.getTime() - phoneDate.getTimezoneOffset() * MINUTE_MS;
  const offsetMs = Date.parse(`${localTime}Z`) - phoneWallTime;
  const isOffsetWithin = (limitMs) => Math.abs(offsetMs) <= limitMs;
  const controllerDate = localTime.slice(0, 10);
  return {
    controllerDate,
    controllerTime: localTime.slice(11, 16),
    phoneTimestamp: phoneDate.getTime(),
    isMismatched: !isOffsetWithin(MAX_CLOCK_OFFSET_MS),
    today: isOffsetWithin(MINUTES_PER_DAY * MINUTE_MS)
      ? controllerDate
      : new Date(phoneWallTime).toISOString().slice(0, 10),
  };
}
