/** Opens each new link of a saved device from its current record. */
export function createLinkOpener({ deviceId, slice, repositories, linkFactory, forceRecords }) {
  const { devices, passwords } = repositories;
  let lastSessionId = forceRecords.findUnsettledSessionId();

  function rememberSessionId(sessionId) {
    lastSessionId = sessionId;
  }

  /** Stored before anything is sent in the session, so that a restart can still close it. */
  async function handleSessionOpen(sessionId) {
    rememberSessionId(sessionId);
    if (forceRecords.findUnsettledSessionId()) await forceRecords.moveUnsettledWrites(sessionId);
  }

  /** The Bluetooth id of a device can change on iOS; its serial does not. */
  async function refreshBleId({ serial, bleId }) {
    const currentBleId = await linkFactory.getScanner().findBleId(serial);
    if (currentBleId && currentBleId !== bleId) {
      await devices.updateCache(deviceId, (device) => ({ ...device, bleId: currentBleId }));
    }
  }

  async function openLink({ isAutomatic }) {
    const device = devices.get(deviceId);
    if (!isAutomatic) await linkFactory.requirePermission(device);
    if (slice.get().error?.details?.reason === 'deviceNotFound') await refreshBleId(device);
    return linkFactory.createLink(devices.get(deviceId) ?? device, {
      password: device.passwordSet ? await passwords.get(deviceId) : undefined,
      expectedSerial: device.serial,
      // Closing the previous session invalidates a write that is still on its way.
      previousSessionId: lastSessionId,
    });
  }

  return { openLink, handleSessionOpen, rememberSessionId };
}
