import { createGroups } from '@dev/simulator/pointLayouts';
import { buildPoints } from '@domain/points';

const OK = { status: 'ok' };
const OK_OUTPUT = { status: 'ok', forceVerifiedAt: 1 };

const AIR_HANDLER_SETTINGS = {
  1: { label: 'Supply fan running', ...OK },
  2: { label: 'Filter pressure switch', ...OK },
  3: { label: 'Frost thermostat', ...OK },
  4: { label: 'Fire alarm contact', ...OK },
  5: { label: 'Pump trip', ...OK },
  6: { label: 'Door switch' },
  7: { label: 'Supply fan', ...OK_OUTPUT },
  8: { label: 'Heating pump' },
  9: { label: 'Fresh air damper', ...OK_OUTPUT },
  10: { label: 'Humidifier' },
  11: { label: 'Supply water', unit: '°C', coefA: 0.1, coefB: -5, ...OK },
  12: { label: 'Duct pressure', unit: 'Pa', coefA: 0.3125, coefB: -125, status: 'fault' },
  13: { label: 'Return air CO₂', unit: 'ppm', coefA: 2 },
  14: { label: 'Return humidity', unit: '%', coefA: 0.0625, coefB: -25 },
  15: { label: 'Heating valve', unit: '%', coefA: 0.1 },
  16: { label: 'Fan speed', unit: '%', coefA: 0.1, ...OK_OUTPUT },
};

/** The points of the sample IO-16, part-way through commissioning. */
export function createAirHandlerPoints() {
  return buildPoints(createGroups('IO-16'), []).map((point) => ({
    ...point,
    ...AIR_HANDLER_SETTINGS[point.channel],
  }));
}
