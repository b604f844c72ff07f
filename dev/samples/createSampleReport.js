import { createGroups } from '@dev/simulator/pointLayouts';
import { buildPoints } from '@domain/points';
import { buildReport } from '@domain/report/buildReport';

export const SAMPLE_REPORT_TIME = new Date(2027, 2, 15, 9, 42).getTime();

export function createSampleReading(rawValue, overrides) {
  return { rawValue, fault: null, readAt: SAMPLE_REPORT_TIME, ...overrides };
}

export function createSampleForce(channel, overrides) {
  return { channel, rawValue: 1, state: 'confirmed', expiresAt: null, isOwn: true, ...overrides };
}

/**
 * A report as captureReport resolves it. `settings` and `readings` are keyed by channel, and
 * `overrides` replace properties such as `site` and `notes`.
 */
export function createSampleReport({
  model = 'IO-16',
  deviceName = 'AHU 1 panel',
  settings = {},
  readings = {},
  forces = [],
  includesUntested = false,
  ...overrides
} = {}) {
  const points = buildPoints(createGroups(model), []).map((point) => ({
    ...point,
    ...settings[point.channel],
  }));
  return {
    ...buildReport({ points, readings, forces, includesUntested }),
    site: 'Riverside Library',
    initials: 'JM',
    notes: '',
    device: { id: 'sample', name: deviceName, model, serial: '1A2B3C4D', firmware: '1.4.2' },
    createdAt: SAMPLE_REPORT_TIME,
    isLive: true,
    ...overrides,
  };
}

/** Three points marked OK on an IO-16. */
export function createSmallReport(overrides) {
  return createSampleReport({
    settings: {
      1: { label: 'Supply fan running', status: 'ok' },
      7: { label: 'Supply fan', status: 'ok' },
      11: { label: 'Supply water', unit: '°C', coefA: 0.1, coefB: -5, status: 'ok' },
    },
    readings: {
      1: createSampleReading(1),
      7: createSampleReading(0),
      11: createSampleReading(500),
    },
    ...overrides,
  });
}

/** 64 points with faults and forces, where every text repeats `text` up to its length limit. */
export function createLargeReport(text, overrides) {
  const fillText = (length) => [...text.repeat(length)].slice(0, length).join('');
  const channels = Array.from({ length: 64 }, (_, index) => index + 1);
  const mapChannels = (createValue) =>
    Object.fromEntries(channels.map((channel) => [channel, createValue(channel)]));

  return createSampleReport({
    model: 'IO-64E',
    deviceName: fillText(40),
    site: fillText(80),
    initials: fillText(6),
    notes: fillText(2000),
    includesUntested: true,
    settings: mapChannels((channel) => ({
      label: fillText(32),
      unit: fillText(8),
      coefA: channel % 2 === 0 ? 0.1 : 1 / 30,
      coefB: channel % 4 === 1 ? -999_999.125 : -5,
      status: ['ok', 'ok', 'fault', 'ok', 'notUsed', 'untested'][channel % 6],
    })),
    readings: mapChannels((channel) =>
      createSampleReading(channel > 40 ? 500 : channel % 2, {
        fault: [44, 50, 51].includes(channel) ? 'shortCircuit' : null,
      }),
    ),
    forces: [
      createSampleForce(25),
      createSampleForce(57, { rawValue: 500, expiresAt: SAMPLE_REPORT_TIME + 900_000 }),
      createSampleForce(58, { state: 'unknown', isOwn: false, expiresAt: SAMPLE_REPORT_TIME }),
    ],
    ...overrides,
  });
}
