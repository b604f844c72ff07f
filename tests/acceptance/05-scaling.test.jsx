import { screen } from '@testing-library/react-native';
import { CHANNELS, openAirHandler, openPoint } from '@tests/support/pointActions';
import { advanceTime, fillField, pressControl } from '@tests/support/renderApp';

async function scaleAnalogInput() {
  const { module } = await openAirHandler();
  module.setInput(CHANNELS.returnAir, 500);
  await openPoint('AI 3');
  await fillField('Unit', '°C');
  await fillField('Coefficient a', '0.1');
  await fillField('Offset b', '−5');
  await advanceTime(1000);
}

test('raw 500 with a = 0.1 and b = −5 shows 45 with its unit', async () => {
  await scaleAnalogInput();

  expect(screen.getByText('45.0 °C')).toBeOnTheScreen();
});

test('the Points list shows the scaled value too', async () => {
  await scaleAnalogInput();

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'AI 3' })).toHaveTextContent(/45\.0\s°C/);
});
