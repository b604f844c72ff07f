import { createStore } from 'zustand/vanilla';
import { selectLanguage } from '@i18n/languages';
import { createDeviceRepository } from './createDeviceRepository';
import { createDownloadRepository } from './createDownloadRepository';
import { createEventLogRepository } from './createEventLogRepository';
import { createForceRepository } from './createForceRepository';
import { createPasswordRepository } from './createPasswordRepository';
import { createPointRepository } from './createPointRepository';
import { createReadingRepository } from './createReadingRepository';
import { createReportRepository } from './createReportRepository';
import { createScheduleRepository } from './createScheduleRepository';
import { createSettingsRepository } from './createSettingsRepository';
import { createWidgetRepository } from './createWidgetRepository';

export function createRepositories({ storage, secureStorage, getLanguageCodes }) {
  /** Storage problems that no user action is waiting for, by type, record type and id. */
  const problemStore = createStore(() => ({}));
  function reportProblem(problem) {
    problemStore.setState({ [Object.values(problem).join(':')]: problem });
  }

  const database = { storage, reportProblem };
  const settings = createSettingsRepository(database, selectLanguage(getLanguageCodes()));
  const devices = createDeviceRepository(database);
  const deviceData = {
    widgets: createWidgetRepository(database),
    schedules: createScheduleRepository(database),
    eventLogs: createEventLogRepository(database),
    reports: createReportRepository(database),
    readings: createReadingRepository(database),
    points: createPointRepository(database),
    passwords: createPasswordRepository(secureStorage),
    forces: createForceRepository(database),
  };

  /** Everything else loads on demand, so that start-up does not grow with a device's data. */
  async function loadStartupRecords() {
    const allKeys = await storage.getAllKeys();
    await Promise.all([
      settings.load(),
      devices.loadAll(allKeys),
      deviceData.forces.loadAll(allKeys),
    ]);
  }

  /** The device record goes last: an interrupted deletion can be repeated and leaves no orphan. */
  async function removeDevice(deviceId) {
    for (const repository of [...Object.values(deviceData), devices])
      await repository.remove(deviceId);
  }

  return {
    ...deviceData,
    settings,
    devices,
    downloads: createDownloadRepository(database),
    problemStore,
    loadStartupRecords,
    removeDevice,
  };
}
