import { useStore } from 'zustand';
import { useRuntime } from '@context/RuntimeContext';

/** Selects from `{ isForeground, isOnLocalNetwork, isOffline, networkChangedAt }`. */
export function usePhoneStatus(selector) {
  return useStore(useRuntime().phoneStore, selector);
}
