const SECONDS_PER_UNIT = { days: 86_400, hours: 3_600, minutes: 60 };

/** Returns "just now", "4 min ago" and the like for `elapsedMs`. */
export function describeElapsedTime(t, elapsedMs) {
  for (const [unit, seconds] of Object.entries(SECONDS_PER_UNIT)) {
    const count = Math.floor(elapsedMs / 1000 / seconds);
    if (count >= 1) return t(`common:elapsed.${unit}`, { count });
  }
  return t('common:elapsed.justNow');
}
