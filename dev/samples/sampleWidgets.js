import { BOILER_ROOM_VARIABLES, METER_VARIABLES } from '@dev/simulator/sampleVariables';
import { ALARM_COUNT_VARIABLE, getDefaultRange } from '@domain/widgets';

const ALARM_COUNT = { ...ALARM_COUNT_VARIABLE, name: 'Active alarms' };

/** Creates a widget with the editor's defaults for each `[ref, type]` of `entries`. */
export function createSampleWidgets(variables, entries) {
  return entries.map(([ref, type]) => {
    const { source, ...variable } = [ALARM_COUNT, ...variables].find((entry) => entry.ref === ref);
    const range = getDefaultRange(variable, type) ?? { min: null, max: null };
    return { id: `${ref}-${type}`, type, title: variable.name, ...range, variable };
  });
}

export const BOILER_ROOM_WIDGETS = createSampleWidgets(BOILER_ROOM_VARIABLES, [
  ['FLOW_TEMP', 'gauge'],
  ['OUTDOOR_TEMP', 'value'],
  ['PUMP1_RUN', 'binary'],
  ['HEAT_POWER', 'trend'],
  [ALARM_COUNT.ref, 'alarmCount'],
  ['LOOP_PRESSURE', 'value'],
]);

export const METER_WIDGETS = createSampleWidgets(METER_VARIABLES, [
  ['ACTIVE_POWER', 'trend'],
  ['L1_VOLTAGE', 'value'],
  ['POWER_FACTOR', 'gauge'],
  ['FREQUENCY', 'value'],
  ['ACTIVE_ENERGY', 'value'],
  ['PEAK_TARIFF', 'binary'],
]);
