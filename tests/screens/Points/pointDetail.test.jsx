import { fireEvent, screen } from '@testing-library/react-native';
import {
  CHANNELS,
  getStatusOption,
  listRequests,
  makeUnreachable,
  openAirHandler,
  openPoint,
} from '@tests/support/pointActions';
import { advanceTime, fillField, pressControl, setPhoneState } from '@tests/support/renderApp';

async function openDetail(name) {
  const environment = await openAirHandler();
  await openPoint(name);
  return environment;
}

test('reads only the open point, once per second', async () => {
  const { module } = await openDetail('Supply water');
  module.requestLog.length = 0;

  await advanceTime(10_000);

  const expectedRequest = { method: 'readPoints', params: { channels: [CHANNELS.supplyWater] } };
  expect(listRequests(module, 'readPoints')).toEqual(Array(10).fill(expectedRequest));
});

test('keeps the screen awake only while it is open', async () => {
  const { systemLog } = await openDetail('Supply water');
  expect(systemLog.keepAwakeCount).toBe(1);

  await pressControl('Back');

  expect(systemLog.keepAwakeCount).toBe(0);
});

describe('status', () => {
  test('one tap marks an input OK and opens the next untested point', async () => {
    await openDetail('Door switch');

    await pressControl('Mark OK and go to next');

    expect(screen.getByRole('heading', { name: 'Heating pump' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByText('10 of 16 validated')).toBeOnTheScreen();
  });

  test('a double tap marks one point', async () => {
    await openDetail('Return air CO₂');

    await pressControl('Mark OK and go to next');
    await pressControl('Mark OK and go to next');

    await pressControl('Back');
    expect(screen.getByText('10 of 16 validated')).toBeOnTheScreen();
  });

  test('one tap marks an input that reports a fault as Fault', async () => {
    const { module } = await openDetail('Return air CO₂');
    module.setFault(CHANNELS.returnAir, 'overRange');
    await advanceTime(1000);

    await pressControl('Mark Fault and go to next');

    await pressControl('Back');
    expect(screen.getByText('2 faults · 5 untested')).toBeOnTheScreen();
  });

  test('Next point skips an input without marking it', async () => {
    await openDetail('Door switch');

    await pressControl('Next point');

    expect(screen.getByRole('heading', { name: 'Supply fan' })).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByText('9 of 16 validated')).toBeOnTheScreen();
  });

  test('OK is disabled, with the reason, on an input that reports a fault', async () => {
    await openDetail('Duct pressure');

    expect(getStatusOption('OK')).toBeDisabled();
    expect(screen.getByText('OK needs a reading without a fault.')).toBeOnTheScreen();
  });

  test('OK is disabled, with the reason, on an output that was never forced', async () => {
    await openDetail('Heating pump');

    expect(getStatusOption('OK')).toBeDisabled();
    expect(screen.getByText(/^Force this output first/)).toBeOnTheScreen();
  });

  test('can be set while disconnected', async () => {
    const { module } = await openDetail('Door switch');
    makeUnreachable(module);
    await advanceTime(11_000);

    await pressControl('Fault', 'radio');

    expect(getStatusOption('Fault')).toBeChecked();
  });

  test('stays as it was when the write fails', async () => {
    const environment = await openDetail('Door switch');
    await setPhoneState(environment, { isDiskFull: true });

    await pressControl('Mark OK and go to next');

    expect(screen.getByText(/could not store the change/)).toBeOnTheScreen();
    await pressControl('Close');
    expect(getStatusOption('Untested')).toBeChecked();
  });
});

describe('label and scaling', () => {
  test('a decimal comma gives the same value as a point', async () => {
    await openDetail('Heating valve');

    await fillField('Coefficient a', ' 0,2 ');

    expect(screen.getByText('70.0 %')).toBeOnTheScreen();
  });

  test.each([
    ['0', /^Cannot be 0/],
    ['12abc', /^Enter a number/],
    ['2,000', /^Thousands or decimals/],
    ['', /^Enter a number/],
  ])('coefficient "%s" is refused and the stored scaling stays', async (text, expectedMessage) => {
    await openDetail('Heating valve');

    await fillField('Coefficient a', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('35.0 %')).toBeOnTheScreen();
  });

  test('a label of 33 characters is refused', async () => {
    await openDetail('Door switch');

    await fillField('Label', 'x'.repeat(33));

    expect(screen.getByText('Use at most 32 characters.')).toBeOnTheScreen();
  });

  test('a label that is still being typed is saved on leaving', async () => {
    await openDetail('Door switch');
    fireEvent.changeText(screen.getByLabelText('Label'), 'Panel door');
    await advanceTime(0);

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'DI 6' })).toHaveTextContent(/Panel door/);
  });

  test('leaving with invalid input asks first', async () => {
    await openDetail('Heating valve');
    await fillField('Offset b', 'abc');

    await pressControl('Back');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the typed text', async () => {
    const environment = await openDetail('Door switch');
    await setPhoneState(environment, { isDiskFull: true });

    await fillField('Label', 'Panel door');

    expect(screen.getByText(/could not store the change/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Panel door');
  });

  test('the sensor range 0 to 100 on 4–20 mA gives a = 0.0625 and b = −25', async () => {
    await openDetail('Duct pressure');

    await pressControl('Calculate from sensor range');
    await fillField('Value at 4 mA', '0');
    await fillField('Value at 20 mA', '100');
    await pressControl('Apply');

    expect(screen.getByLabelText('Coefficient a')).toHaveDisplayValue('0.0625');
    expect(screen.getByLabelText('Offset b')).toHaveDisplayValue('−25');
  });
});
