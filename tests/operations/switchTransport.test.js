import { switchTransport } from '@operations/switchTransport';
import { interceptRequests } from '@tests/support/interceptRequests';
import {
  setUpRuntimeHarness,
  waitForRejection,
  waitForResult,
} from '@tests/support/runtimeHarness';

const harness = setUpRuntimeHarness();
const getRecord = () => harness.repositories.devices.getRecord(harness.getId(harness.chillers));
const switchTo = (transport) => switchTransport(harness.runtime, getRecord().id, transport);

test("a switch to IP closes Bluetooth and keeps this phone's force", async () => {
  const session = await harness.connectDevice(harness.chillers, { transport: 'ble' });
  await waitForResult(session.forceOutput(25, 1, 900));
  await switchTo('ip');
  await waitForResult(session.connectDevice());
  expect(harness.bleManager.listConnectedIds()).toEqual([]);
  expect(session.getState().forces).toMatchObject([{ state: 'confirmed', isOwn: true }]);
});

test('a switch to Bluetooth scans for the serial when its id is unknown', async () => {
  await harness.connectDevice(harness.chillers, { bleId: null });
  await waitForResult(switchTo('ble'));
  expect(getRecord()).toMatchObject({ transport: 'ble', bleId: harness.chillers.bleId });
});

test('a serial that does not advertise leaves the IP session as it is', async () => {
  const session = await harness.connectDevice(harness.chillers, { bleId: null });
  harness.chillers.bleId = null;
  expect((await waitForRejection(switchTo('ble'))).code).toBe('notAdvertising');
  expect([getRecord().transport, session.getState().state]).toEqual(['ip', 'connected']);
});

test('a force that is delayed on IP has no effect after a release on Bluetooth', async () => {
  const session = await harness.connectDevice(harness.chillers);
  const deliverForce = interceptRequests(harness.chillers).delayNext('forceOutput');
  await waitForRejection(session.forceOutput(25, 1, null));
  await switchTo('ble');
  await waitForResult(session.releaseOutput(25));
  deliverForce();
  expect(harness.chillers.getForces()).toEqual({});
});
