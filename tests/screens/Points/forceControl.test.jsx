import { fireEvent, screen } from '@testing-library/react-native';
import {
  CHANNELS,
  confirmForce,
  forceHeatingPump,
  getStatusOption,
  listRequests,
  openAirHandler,
  openPoint,
} from '@tests/support/pointActions';
import { advanceTime, fillField, pressControl } from '@tests/support/renderApp';

async function requestValveForce(text) {
  const environment = await openAirHandler();
  await openPoint('Heating valve');
  await fillField('Value to force', text);
  await pressControl('Force');
  return environment;
}

function listForceParams(module) {
  return listRequests(module, 'forceOutput').map(({ params }) => params);
}

describe('confirmation', () => {
  test('names the device, serial, terminal, value and raw value', async () => {
    await requestValveForce('60');

    for (const text of [
      'Force Heating valve to 60.0 %?',
      'AO 1 · AHU 1 panel',
      'Serial 1A2B3C4D',
      'Raw 600 · 6.00 V',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('warns that a force is not an electrical isolation', async () => {
    await requestValveForce('60');

    expect(
      screen.getByText(/again when the force ends.*not an electrical isolation/),
    ).toBeOnTheScreen();
  });

  test('sends nothing when cancelled', async () => {
    const { module } = await requestValveForce('60');

    await pressControl('Cancel');

    expect(listForceParams(module)).toEqual([]);
  });

  test.each([
    [undefined, 900],
    ['1 hour', 3600],
    ['Never', null],
  ])('duration %s sends durationSeconds %s', async (option, durationSeconds) => {
    const { module } = await requestValveForce('60,5');

    if (option) await pressControl(option, 'radio');
    await confirmForce();

    expect(listForceParams(module)).toEqual([
      { channel: CHANNELS.heatingValve, rawValue: 605, durationSeconds },
    ]);
  });

  test('a double tap sends one force', async () => {
    const { module } = await requestValveForce('60');
    const button = screen.getAllByRole('button', { name: 'Force' }).at(-1);

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(1000);

    expect(listForceParams(module)).toHaveLength(1);
  });

  test('a second tap that lands on the button beneath does not release', async () => {
    const { module } = await requestValveForce('60');

    await pressControl('Force');
    await pressControl('Release, mark OK, next');

    expect(listRequests(module, 'releaseOutput')).toEqual([]);
  });
});

test('0 is a force, not a release', async () => {
  const { module } = await requestValveForce('0');

  await confirmForce();

  expect(module.getForces()[CHANNELS.heatingValve].rawValue).toBe(0);
});

test('a value outside the range is refused with the range', async () => {
  await requestValveForce('100.1');

  expect(screen.getByText('Out of range. This output takes 0.0 to 100.0 %.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Force Heating valve/)).toBeNull();
});

test('a refused force shows the cause and no badge', async () => {
  const { module } = await requestValveForce('60');
  module.setMode('refusing');

  await confirmForce();
  await pressControl('Close');

  expect(screen.getByText(/refused the request/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Forced|^Unknown/)).toBeNull();
});

test('a force without a response is unknown until reconnect', async () => {
  const { module } = await requestValveForce('60');
  module.setMode('slow');

  await confirmForce();
  await advanceTime(5000);
  await pressControl('Close');

  expect(screen.getByText('Unknown until reconnect')).toBeOnTheScreen();
});

test('an output that does not follow its force is flagged', async () => {
  const { module } = await forceHeatingPump();

  module.setManualOverride(CHANNELS.heatingPump, 0);
  await advanceTime(1000);

  expect(screen.getByText(/does not follow its force \(On\)/)).toBeOnTheScreen();
});

test('an output cannot be marked OK while it does not follow its force', async () => {
  const { module } = await forceHeatingPump();

  module.setManualOverride(CHANNELS.heatingPump, 0);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Release, mark OK, next' })).toBeDisabled();
  expect(getStatusOption('OK')).toBeDisabled();
});

describe('scaling that is still being typed', () => {
  async function typeCoefficientAndValue(coefficientText, valueText) {
    const environment = await openAirHandler();
    await openPoint('Heating valve');
    await fillField('Value to force', valueText);
    fireEvent.changeText(screen.getByLabelText('Coefficient a'), coefficientText);
    await advanceTime(0);
    return environment;
  }

  test('converts the value to force', async () => {
    await typeCoefficientAndValue('0.2', '60');

    await pressControl('Force');

    expect(screen.getByText('Force Heating valve to 60.0 %?')).toBeOnTheScreen();
    expect(screen.getByText('Raw 300 · 3.00 V')).toBeOnTheScreen();
  });

  test('sets the range of the value to force', async () => {
    await typeCoefficientAndValue('0.01', '60');

    await pressControl('Force');

    expect(screen.getByText(/This output takes 0.00 to 10.00/)).toBeOnTheScreen();
  });

  test('disables Force, with the reason, while it is invalid', async () => {
    await typeCoefficientAndValue('0.2x', '60');

    expect(screen.getByRole('button', { name: 'Force' })).toBeDisabled();
    expect(screen.getByText('Correct the label or scaling below first.')).toBeOnTheScreen();
  });
});

test('OK stays available after the force is released', async () => {
  await forceHeatingPump();

  await pressControl('Release');

  expect(getStatusOption('OK')).toBeEnabled();
});

test('the main button releases, marks OK and moves on', async () => {
  const { module } = await forceHeatingPump();

  await pressControl('Release, mark OK, next');

  expect(module.getForces()).toEqual({});
  expect(screen.getByRole('heading', { name: 'Humidifier' })).toBeOnTheScreen();
});

test('the main button stays on the point when the release fails', async () => {
  const { module } = await forceHeatingPump();
  module.setMode('refusing');

  await pressControl('Release, mark OK, next');
  await pressControl('Close');

  expect(screen.getByRole('heading', { name: 'Heating pump' })).toBeOnTheScreen();
  expect(getStatusOption('Untested')).toBeChecked();
});

test('the end of a timed force is announced', async () => {
  await forceHeatingPump();
  await pressControl('Back');

  jest.setSystemTime(Date.now() + 901_000);
  await advanceTime(6000);

  expect(screen.getByText(/^Heating pump: the timed force ended/)).toBeOnTheScreen();
});

describe('a force set by another phone', () => {
  async function openWithForeignForce() {
    const environment = await openAirHandler();
    environment.module.setForce(CHANNELS.humidifier, 1, null);
    await advanceTime(5000);
    return environment;
  }

  test('is shown as such, without Release all', async () => {
    await openWithForeignForce();

    expect(screen.getByText('Forced by another phone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Release all' })).toBeNull();
  });

  test('does not prompt on leaving', async () => {
    await openWithForeignForce();

    await pressControl('Back');

    expect(screen.getByText('1 of 4 sessions connected')).toBeOnTheScreen();
  });

  test('is released only after its own confirmation', async () => {
    const { module } = await openWithForeignForce();
    await openPoint('Humidifier');

    await pressControl('Release');
    expect(listRequests(module, 'releaseOutput')).toEqual([]);
    await pressControl('Release anyway');

    expect(module.getForces()).toEqual({});
  });
});
