import { buildPoints } from '@domain/points';
import { createTable } from './createTable';
import { isArrayOfShape } from './recordShapes';

const POINT_SHAPE = {
  channel: 'number',
  kind: 'string',
  label: 'string',
  unit: 'string',
  coefA: 'number',
  coefB: 'number',
  status: 'string',
};

export function createPointRepository(database) {
  const table = createTable(database, {
    recordType: 'points',
    defaultValue: [],
    isValid: (points) => isArrayOfShape(points, POINT_SHAPE),
  });

  function changePoint(channel, changes) {
    return (points) =>
      points.map((point) => (point.channel === channel ? { ...point, ...changes } : point));
  }

  function saveLayout(deviceId, groups) {
    return table.updateCache(deviceId, (storedPoints) => {
      const points = buildPoints(groups, storedPoints);
      return JSON.stringify(points) === JSON.stringify(storedPoints) ? storedPoints : points;
    });
  }

  return {
    ...table,
    saveLayout,
    savePoint: (deviceId, channel, changes) =>
      table.updateRecord(deviceId, changePoint(channel, changes)),
    markForceVerified: (deviceId, channel) =>
      table.updateCache(deviceId, changePoint(channel, { forceVerifiedAt: Date.now() })),
  };
}
