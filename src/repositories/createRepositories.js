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

  const deletedIds = new Set();
  const database = { storage, reportProblem, deletedIds };
  const settings = createSettingsRepository(database, selectLanguage(getLanguageCodes()));
  const devices = createDeviceRepository(database);
  const forces = createForceRepository(database);
  const deviceData = {
    widgets: createWidgetRepository(database),
    schedules: createScheduleRepository(database),
    eventLogs: createEventLogRepository(database),
    reports: createReportRepository(database),
    readings: createReadingRepository(database),
    points: createPointRepository(database),
    passwords: createPasswordRepository(secureStorage),
  };

  /** Everything else loads on demand, so that start-up does not grow with a device's data. */
  async function loadStartupRecords() {
    const allKeys = await storage.getAllKeys();
    await Promise.all([
      settings.loadSettings(),
      devices.loadAllRecords(allKeys),
      forces.loadAllRecords(allKeys),
    ]);
  }

  /**
   * The device record goes after its data, so that an interrupted deletion can be repeated, and
   * before its forces, so that a device that is still saved never loses them.
   */
  async function removeDevice(deviceId) {
    deletedIds.add(deviceId);
    try {
      for (const repository of [...Object.values(deviceData), devices]) {
        await repository.removeRecord(deviceId);
      }
    } catch (error) {
      deletedIds.delete(deviceId);
      throw error;
    }
    // The force records of an unsaved device are ignored, so a failure here has no effect.
    await Promise.allSettled([forces.removeRecord(deviceId)]);
  }

  return {
    ...deviceData,
    settings,
    devices,
    forces,
    downloads: createDownloadRepository(database),
    problemStore,
    loadStartupRecords,
    removeDevice,
  };
}
