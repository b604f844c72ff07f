import { screen } from '@testing-library/react-native';
import { CHANNELS, forceHeatingPump } from '@tests/support/pointActions';
import { pressControl } from '@tests/support/renderApp';

test('a confirmed force drives the output and shows the badge', async () => {
  const { module } = await forceHeatingPump();

  expect(module.getForces()[CHANNELS.heatingPump].rawValue).toBe(1);
  expect(screen.getByText('Forced On')).toBeOnTheScreen();
});

test('leaving the session prompts for release', async () => {
  await forceHeatingPump();

  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByText('Release the forced output?')).toBeOnTheScreen();
});

test('releasing from the prompt frees the output and leaves', async () => {
  const { module } = await forceHeatingPump();
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Release');

  expect(module.getForces()).toEqual({});
  expect(screen.getByText('1 of 4 sessions connected')).toBeOnTheScreen();
});
