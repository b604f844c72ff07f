import { getReportDirectory } from '@repositories/createReportRepository';

/** Closes the session, then removes the device with its records, password and report files. */
export async function deleteDevice({ services, repositories, sessions }, deviceId) {
  await sessions.getSession(deviceId).disconnectDevice();
  await services.files.deleteDirectory(getReportDirectory(deviceId));
  await repositories.removeDevice(deviceId);
  await sessions.removeSession(deviceId);
}
