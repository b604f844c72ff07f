import { AccessibilityInfo } from 'react-native';
import { forceHeatingPump, makeUnreachable } from '@tests/support/pointActions';
import { advanceTime, fillField, pressControl, renderApp } from '@tests/support/renderApp';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function listAnnouncements(prefix) {
  return announce.mock.calls.map(([text]) => text).filter((text) => text.startsWith(prefix));
}

beforeEach(() => announce.mockClear());

test('VoiceOver reads the error of a field', async () => {
  await renderApp();
  await pressControl('Add by IP');

  await fillField('IP address', '300.1.1.1');

  expect(listAnnouncements('Invalid address')).toHaveLength(1);
});

test('VoiceOver reads the title of a sheet', async () => {
  await forceHeatingPump();

  expect(listAnnouncements('Force Heating pump to On?')).toHaveLength(1);
});

test('VoiceOver reads a toast', async () => {
  await forceHeatingPump();
  await pressControl('Back');

  await pressControl('Release all');

  expect(listAnnouncements('Outputs released')).toHaveLength(1);
});

test('VoiceOver reads a lost connection once, although two open screens show it', async () => {
  const { module } = await forceHeatingPump();

  makeUnreachable(module);
  await advanceTime(12_000);

  expect(listAnnouncements('Connection lost')).toHaveLength(1);
});
