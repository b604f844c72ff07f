import {
  createSampleForce,
  createSampleReading,
  createSampleReport,
  createSmallReport,
} from '@dev/samples/createSampleReport';

const listChannels = (rows) => rows.map(({ point }) => point.channel);

test('rows are the points of every status but untested', () => {
  const settings = { 2: { status: 'ok' }, 8: { status: 'fault' }, 13: { status: 'notUsed' } };

  expect(listChannels(createSampleReport({ settings }).rows)).toEqual([2, 8, 13]);
});

test('includesUntested adds the other points', () => {
  expect(createSmallReport({ includesUntested: true }).rows).toHaveLength(16);
});

test('totals count the untested points that have no row', () => {
  expect(createSmallReport().totals).toMatchObject({ all: 16, ok: 3, untested: 13, fault: 0 });
});

test('a forced output is listed although it is untested', () => {
  const report = createSmallReport({ forces: [createSampleForce(8)] });

  expect(listChannels(report.forcedRows)).toEqual([8]);
});

describe('device faults', () => {
  const reading = createSampleReading(0, { fault: 'openLoop' });
  const report = createSampleReport({
    settings: { 11: { status: 'ok' }, 12: { status: 'fault' } },
    readings: { 11: reading, 12: reading, 13: reading, 14: createSampleReading(500) },
  });

  test('are listed whatever the status of the point', () => {
    expect(listChannels(report.faultRows)).toEqual([11, 12, 13]);
  });

  test('are unmarked unless the status is fault', () => {
    expect(listChannels(report.unmarkedFaultRows)).toEqual([11, 13]);
  });
});

test('the reading period runs from the oldest to the newest reading', () => {
  const readings = {
    1: createSampleReading(0, { readAt: 9000 }),
    2: createSampleReading(0, { readAt: 2000 }),
  };

  expect(createSampleReport({ readings }).readingPeriod).toEqual({ start: 2000, end: 9000 });
});

test('there is no reading period without a reading', () => {
  expect(createSampleReport().readingPeriod).toBeNull();
});
