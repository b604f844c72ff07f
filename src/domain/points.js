export const POINT_KINDS = ['DI', 'DO', 'AI', 'AO'];
export const POINT_STATUSES = ['untested', 'ok', 'fault', 'notUsed'];
export const STALE_AFTER_MS = 10_000;

const DEFAULT_POINT_SETTINGS = {
  label: '',
  unit: '',
  coefA: 1,
  coefB: 0,
  status: 'untested',
  forceVerifiedAt: null,
};

export function isOutput({ kind }) {
  return kind === 'DO' || kind === 'AO';
}

export function isAnalog({ kind }) {
  return kind === 'AI' || kind === 'AO';
}

/** For example "DO 2". */
export function getTerminalName({ kind, terminalNumber }) {
  return `${kind} ${terminalNumber}`;
}

export function getPointName(point) {
  return point.label || getTerminalName(point);
}

export function findByChannel(items, channel) {
  return items.find((item) => item.channel === channel);
}

/**
 * Expands the `groups` that a module reports into points, ordered by kind and then by channel.
 * A point keeps the label, scaling and status that it has in `storedPoints`.
 */
export function buildPoints(groups, storedPoints) {
  const sortedGroups = [...groups].sort(
    (first, second) => first.firstChannel - second.firstChannel,
  );
  return POINT_KINDS.flatMap((kind) =>
    sortedGroups
      .filter((group) => group.kind === kind)
      .flatMap(({ firstChannel, channelCount, signal, rawMin, rawMax }) =>
        Array.from({ length: channelCount }, (_, offset) => ({
          channel: firstChannel + offset,
          kind,
          signal,
          rawMin,
          rawMax,
        })),
      )
      .map((terminal, index) => ({
        ...DEFAULT_POINT_SETTINGS,
        ...storedPoints.find((point) => point.channel === terminal.channel && point.kind === kind),
        ...terminal,
        terminalNumber: index + 1,
      })),
  );
}

/** The number of points of each status, and `inUse`: all but those marked not used. */
export function countStatuses(points) {
  const counts = Object.fromEntries(POINT_STATUSES.map((status) => [status, 0]));
  for (const { status } of points) counts[status] += 1;
  return { ...counts, inUse: points.length - counts.notUsed };
}

/** The first untested point after `afterChannel`, wrapping around and never that point itself. */
export function findNextUntested(points, afterChannel) {
  const index = points.findIndex((point) => point.channel === afterChannel);
  const candidates = [...points.slice(index + 1), ...points.slice(0, Math.max(index, 0))];
  return candidates.find((point) => point.status === 'untested');
}

/** Why `point` cannot be marked OK given its last `reading`, or null when it can. */
export function getOkBlocker(point, reading) {
  if (isOutput(point)) return point.forceVerifiedAt ? null : 'forceRequired';
  if (!reading) return 'readingRequired';
  return reading.fault ? 'deviceFault' : null;
}
