import { useStore } from 'zustand';
import { useRuntime } from '@context/RuntimeContext';
import { SETTINGS_ID } from '@repositories/createSettingsRepository';

export function useSettings() {
  return useStore(useRuntime().repositories.settings.store, (records) => records[SETTINGS_ID]);
}
