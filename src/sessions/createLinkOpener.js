import { DeviceLinkError } from '@services/deviceLink';

/** Opens each new link of a saved device from its current record. */
export function createLinkOpener({ deviceId, repositories, linkFactory, forceRecords }) {
  const { devices, passwords } = repositories;
  let lastSessionId;

  function rememberSessionId(sessionId) {
    lastSessionId = sessionId;
  }

  /** A force is sent only in a session whose id is stored, so that a restart can close it. */
  async function handleSessionOpen(sessionId) {
    rememberSessionId(sessionId);
    await forceRecords.moveUnsettledWrites(sessionId).catch(() => {
      throw new DeviceLinkError('unreachable', 'The sessionId of a pending force is not stored');
    });
  }

  /** The Bluetooth id of a device can change on iOS; its serial does not. */
  async function refreshBleId({ serial, bleId }) {
    const currentBleId = await linkFactory.getScanner().findBleId(serial);
    if (currentBleId && currentBleId !== bleId) {
      await devices.updateCache(deviceId, (device) => ({ ...device, bleId: currentBleId }));
    }
  }

  async function openLink({ isAutomatic, previousError }) {
    const device = devices.getRecord(deviceId);
    if (!isAutomatic) await linkFactory.requirePermission(device);
    if (previousError?.details?.reason === 'deviceNotFound') await refreshBleId(device);
    await forceRecords.loadIfMissing();
    return linkFactory.createLink(devices.getRecord(deviceId) ?? device, {
      password: device.passwordSet ? await passwords.getPassword(deviceId) : undefined,
      expectedSerial: device.serial,
      // Closing the previous session invalidates a write that is still on its way.
      previousSessionId: lastSessionId ?? forceRecords.findUnsettledSessionId(),
    });
  }

  return { openLink, handleSessionOpen, rememberSessionId };
}
