const MAX_LOG_LENGTH = 1_000;

/** Appends `entry` and drops the oldest one, so that a long simulation does not grow the heap. */
export function appendToLog(log, entry) {
  log.push(entry);
  if (log.length > MAX_LOG_LENGTH) log.shift();
}
