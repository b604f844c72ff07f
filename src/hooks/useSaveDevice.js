import { useEffect, useRef } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { saveDevice } from '@operations/saveDevice';

/**
 * `saveDevice(options)` resolves to the saved record, or to null when `cancel` or an unmount
 * stopped the connection test.
 */
export function useSaveDevice() {
  const runtime = useRuntime();
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function saveUnlessCancelled(options) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const deviceId = await saveDevice(runtime, { ...options, signal });
      return signal.aborted ? null : runtime.repositories.devices.getRecord(deviceId);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    }
  }

  return { saveDevice: saveUnlessCancelled, cancel: () => controllerRef.current?.abort() };
}
