import { AppError } from '@domain/AppError';

/** Device passwords, which live in secure storage only. */
export function createPasswordRepository(secureStorage) {
  async function accessSecureStorage(deviceId, operation) {
    try {
      return await operation(`password.${deviceId}`);
    } catch (cause) {
      throw new AppError('storageFailed', `Secure storage failed for deviceId=${deviceId}`, {
        cause,
      });
    }
  }

  return {
    /** Resolves to undefined when none is stored, as after a restore onto another phone. */
    getPassword: (deviceId) =>
      accessSecureStorage(deviceId, async (key) => (await secureStorage.getItem(key)) ?? undefined),
    savePassword: (deviceId, password) =>
      accessSecureStorage(deviceId, (key) => secureStorage.setItem(key, password)),
    removeRecord: (deviceId) =>
      accessSecureStorage(deviceId, (key) => secureStorage.removeItem(key)),
  };
}
