import { countStatuses, findByChannel, POINT_KINDS } from '@domain/points';

/*
 * A row is `{ point, reading, force }`. `reading` is undefined for a point that was never read,
 * and `force` for one without a force record.
 */

function getReadingPeriod(rows) {
  const times = rows.filter(({ reading }) => reading).map(({ reading }) => reading.readAt);
  return times.length > 0 ? { start: Math.min(...times), end: Math.max(...times) } : null;
}

/**
 * What a report says about a module. `includesUntested` affects only `rows`: totals, forced
 * outputs and device faults always cover every point.
 */
export function buildReport({ points, readings, forces, includesUntested }) {
  const allRows = points.map((point) => ({
    point,
    reading: readings[point.channel],
    force: findByChannel(forces, point.channel),
  }));
  const rows = allRows.filter(({ point }) => includesUntested || point.status !== 'untested');
  const faultRows = allRows.filter(({ reading }) => reading?.fault);

  return {
    rows,
    forcedRows: allRows.filter(({ force }) => force),
    faultRows,
    unmarkedFaultRows: faultRows.filter(({ point }) => point.status !== 'fault'),
    totals: { ...countStatuses(points), all: points.length },
    readingPeriod: getReadingPeriod(allRows),
  };
}

/** Returns `{ kind, rows }` for each kind that has rows. */
export function groupRowsByKind(rows) {
  return POINT_KINDS.map((kind) => ({
    kind,
    rows: rows.filter(({ point }) => point.kind === kind),
  })).filter((group) => group.rows.length > 0);
}
