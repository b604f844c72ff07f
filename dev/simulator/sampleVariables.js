import { createDrift } from './valueSources';

function createAnalog(ref, name, unit, [min, max], source) {
  return { ref, name, type: 'analog', unit, min, max, source };
}

function createBinary(ref, name, source) {
  return { ref, name, type: 'binary', unit: '', min: null, max: null, source };
}

const NO_RANGE = [null, null];
const FAILED_SENSOR = null;
const isInDutyCycle = () => (Date.now() % 240_000 < 150_000 ? 1 : 0);
const readEnergyCounter = () => 184_000 + (Date.now() % 1e10) / 60_000;

export const BOILER_ROOM_VARIABLES = [
  createAnalog('FLOW_TEMP', 'Flow temperature', '°C', [0, 90], createDrift(61, 0.9, 300)),
  createAnalog('RETURN_TEMP', 'Return temperature', '°C', [0, 90], createDrift(47.5, 0.8, 340)),
  createAnalog('FLOW_SETPOINT', 'Flow setpoint', '°C', [20, 90], 62),
  createAnalog('OUTDOOR_TEMP', 'Outdoor air', '°C', [-20, 40], createDrift(4.2, 0.3, 1_800)),
  createBinary('PUMP1_RUN', 'Pump 1', 1),
  createBinary('PUMP2_RUN', 'Pump 2', 0),
  createAnalog('PUMP1_SPEED', 'Pump 1 speed', '%', [0, 100], createDrift(72, 4, 200)),
  createAnalog('HEAT_POWER', 'Heating power', 'kW', [0, 120], createDrift(72, 16, 700)),
  createAnalog('LOOP_PRESSURE', 'Loop pressure', 'bar', [0, 4], createDrift(1.8, 0.03, 260)),
  createAnalog('LOOP_FLOW', 'Loop flow rate', 'm³/h', [0, 10], createDrift(4.6, 0.3, 220)),
  createAnalog('MIX_VALVE', 'Mixing valve', '%', [0, 100], createDrift(58, 7, 280)),
  createBinary('BOILER1_RUN', 'Boiler 1 burner', 1),
  createAnalog('BOILER1_TEMP', 'Boiler 1 temperature', '°C', [0, 110], createDrift(73, 2, 320)),
  createAnalog('BOILER1_LOAD', 'Boiler 1 modulation', '%', [0, 100], createDrift(78, 12, 700)),
  createBinary('BOILER2_RUN', 'Boiler 2 burner', 0),
  createAnalog('BOILER2_TEMP', 'Boiler 2 temperature', '°C', [0, 110], createDrift(38, 0.4, 900)),
  createAnalog('FLUE_TEMP', 'Flue gas temperature', '°C', [0, 250], FAILED_SENSOR),
  createAnalog('DHW_TEMP', 'Hot water tank', '°C', [0, 90], createDrift(57, 1.5, 600)),
  createAnalog('DHW_SETPOINT', 'Hot water setpoint', '°C', [40, 70], 58),
  createBinary('DHW_PUMP_RUN', 'Hot water pump', isInDutyCycle),
  createBinary('FAN_RUN', 'Supply fan', 1),
  createAnalog('SUPPLY_TEMP', 'Supply air', '°C', [10, 40], createDrift(20.5, 0.4, 380)),
  createAnalog('OFFICE_CO2', 'Office CO₂', 'ppm', [400, 2_000], createDrift(690, 45, 1_200)),
  createBinary('FROST_MODE', 'Frost protection', 0),
  createAnalog('HEAT_ENERGY', 'Heat delivered', 'kWh', NO_RANGE, readEnergyCounter),
];

export const METER_VARIABLES = [
  createAnalog('ACTIVE_POWER', 'Active power', 'kW', [0, 160], createDrift(64, 11, 240)),
  createAnalog('ACTIVE_ENERGY', 'Active energy', 'kWh', NO_RANGE, readEnergyCounter),
  createAnalog('POWER_FACTOR', 'Power factor', '', [0, 1], createDrift(0.94, 0.02)),
  createAnalog('FREQUENCY', 'Frequency', 'Hz', [45, 55], createDrift(50, 0.04, 40)),
  ...[1, 2, 3].flatMap((phase) => [
    createAnalog(
      `L${phase}_VOLTAGE`,
      `Voltage L${phase}`,
      'V',
      [0, 260],
      createDrift(229 + phase, 2),
    ),
    createAnalog(
      `L${phase}_CURRENT`,
      `Current L${phase}`,
      'A',
      [0, 250],
      createDrift(94 + phase, 15),
    ),
  ]),
  createBinary('PEAK_TARIFF', 'Peak tariff', 1),
];
