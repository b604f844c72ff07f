import { hasCapability } from '@manufacturer/models';
import { createConnection } from './createConnection';
import { createForceRecords } from './createForceRecords';
import { createLinkOpener } from './createLinkOpener';
import { createOutputWriter } from './createOutputWriter';
import { createPointReader } from './createPointReader';
import { createReadingTracker } from './createReadingTracker';
import { createWriteGate } from './createWriteGate';
import { startPeriodicTasks } from './startPeriodicTasks';
import { startPolling } from './startPolling';

/** Everything that the app does with one saved device. */
export function createSession({
  deviceId,
  slice,
  repositories,
  linkFactory,
  phoneStore,
  reserveSlot,
}) {
  const { devices, points } = repositories;
  const hasPoints = hasCapability(devices.getRecord(deviceId).model, 'points');
  const writeGate = createWriteGate();
  const forceRecords = createForceRecords({ deviceId, slice, repository: repositories.forces });
  const readingTracker = createReadingTracker({
    deviceId,
    slice,
    repository: repositories.readings,
  });
  const pointReader = createPointReader({
    deviceId,
    slice,
    pointRepository: points,
    readingTracker,
    forceRecords,
    writeGate,
  });
  const linkOpener = createLinkOpener({ deviceId, repositories, linkFactory, forceRecords });
  let forcesCheckedAt = 0;

  async function readAllPoints(link) {
    forcesCheckedAt = Date.now();
    await pointReader.readPoints(link);
  }

  async function readDeviceState(link, { firmware }) {
    linkOpener.rememberSessionId(link.getSessionId());
    forcesCheckedAt = Date.now();
    if (hasPoints) {
      await points.saveLayout(deviceId, await link.listPoints());
      await readAllPoints(link);
    }
    await devices.updateCache(deviceId, (device) =>
      device.firmware === firmware ? device : { ...device, firmware },
    );
  }

  const connection = createConnection({
    slice,
    phoneStore,
    hooks: {
      reserveSlot,
      readDeviceState,
      openLink: linkOpener.openLink,
      onSessionOpen: linkOpener.handleSessionOpen,
      onInterrupted: forceRecords.markAllUnknown,
    },
  });

  async function saveLastSeen() {
    const { lastSeenAt } = slice.getState();
    if (lastSeenAt === null) return;
    await devices.updateCache(deviceId, (device) =>
      device.lastSeenAt === lastSeenAt ? device : { ...device, lastSeenAt },
    );
  }

  const periodicTasks = startPeriodicTasks({
    slice,
    phoneStore,
    connection,
    saveTasks: hasPoints ? [readingTracker.saveReadings, saveLastSeen] : [saveLastSeen],
    // Polling one point does not reveal the module's other forces, so it does not count as a check.
    getLastCheckTime: () => (hasPoints ? forcesCheckedAt : slice.getState().lastSeenAt),
    checkStatus: (link) => {
      forcesCheckedAt = Date.now();
      return hasPoints ? pointReader.readForces(link) : link.getStatus();
    },
    onResume: readingTracker.refreshStaleness,
  });

  async function disconnectDevice() {
    await Promise.all([connection.disconnectDevice(), periodicTasks.saveAll()]);
  }

  function disposeSession() {
    periodicTasks.stopTasks();
    readingTracker.stopStaleTimer();
    return connection.disposeConnection();
  }

  return {
    ...createOutputWriter({ slice, connection, forceRecords, writeGate, pointReader }),
    getState: slice.getState,
    connectDevice: connection.connectDevice,
    sendRequest: connection.sendRequest,
    startPolling: (task, intervalMs) => startPolling({ slice, phoneStore }, task, intervalMs),
    readPoints: () => connection.sendRequest(readAllPoints),
    readPoint: (channel) => connection.sendRequest((link) => pointReader.readPoint(link, channel)),
    loadReadings: readingTracker.loadReadings,
    saveReadings: readingTracker.saveReadings,
    markForcesPrompted: forceRecords.markAllPrompted,
    dismissEndedForces: () => slice.setState({ endedForces: [] }),
    disconnectDevice,
    disposeSession,
  };
}
