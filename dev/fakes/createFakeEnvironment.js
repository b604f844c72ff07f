import { createSampleSite } from '@dev/simulator/createSampleSite';
import appConfig from '../../app.json';
import { createFakeBleManager } from './createFakeBleManager';
import { createFakeCamera } from './createFakeCamera';
import { createFakeDownloader } from './createFakeDownloader';
import { createFakeExportServices } from './createFakeExportServices';
import { createFakeFetch } from './createFakeFetch';
import { createFakeFileReader } from './createFakeFileReader';
import { createFakeFiles } from './createFakeFiles';
import { createFakePdfView } from './createFakePdfView';
import { createFakeStorage } from './createFakeStorage';
import { createFakeSystem } from './createFakeSystem';
import { createMemoryDisk } from './createMemoryDisk';
import { createPhoneState } from './createPhoneState';

/**
 * A simulated `phone` on a simulated `site`, and the `services` that the app takes in place of
 * the native ones. Everything that the phone stores goes to `disk`, under `keyPrefix`.
 */
export function createFakeEnvironment({
  site = createSampleSite(),
  disk = createMemoryDisk(),
  keyPrefix = '',
  phone: phoneOverrides,
} = {}) {
  const phone = createPhoneState(phoneOverrides);
  const createStorage = (name) =>
    createFakeStorage({ disk, phone, keyPrefix: `${keyPrefix}${name}/` });
  const bleManager = createFakeBleManager({ site, phone });
  const files = createFakeFiles(createStorage('files'));
  const { systemServices, systemLog } = createFakeSystem(phone);
  const { exportServices, ...exportLogs } = createFakeExportServices({ files, phone });
  const { cameraServices, cameraStore } = createFakeCamera({ files, phone });
  const { downloader, documentationServer } = createFakeDownloader({ files, phone });
  const { PdfView, pdfViewer } = createFakePdfView(files);

  const services = {
    ...cameraServices,
    ...systemServices,
    ...exportServices,
    appVersion: appConfig.expo.version,
    downloader,
    fetch: createFakeFetch({ site, phone }),
    fileReader: createFakeFileReader(files),
    files,
    getBleManager: () => bleManager,
    PdfView,
    secureStorage: createStorage('keychain'),
    storage: createStorage('records'),
  };

  return {
    site,
    phone,
    services,
    bleManager,
    systemLog,
    cameraStore,
    documentationServer,
    pdfViewer,
    ...exportLogs,
  };
}
