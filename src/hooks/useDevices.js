import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '@context/RuntimeContext';
import { selectDevices } from '@repositories/createDeviceRepository';

export function useDevices() {
  return useStore(useRuntime().repositories.devices.store, useShallow(selectDevices));
}

export function useDevice(deviceId) {
  return useStore(useRuntime().repositories.devices.store, (devices) => devices[deviceId]);
}
