import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '@context/RuntimeContext';
import { IDLE_SESSION } from '@sessions/sessionState';

export function useDeviceSession(deviceId) {
  return useRuntime().sessions.getSession(deviceId);
}

/** Selects from the session state, and renders again only when the selection changes shallowly. */
export function useSessionState(deviceId, selector) {
  const { store } = useRuntime().sessions;
  return useStore(
    store,
    useShallow((sessions) => selector(sessions[deviceId] ?? IDLE_SESSION)),
  );
}

/** Runs the memoized `task` every `intervalMs` while the screen is visible and the device connected. */
export function usePolling(deviceId, task, intervalMs) {
  const session = useDeviceSession(deviceId);
  useFocusEffect(
    useCallback(() => session.startPolling(task, intervalMs), [session, task, intervalMs]),
  );
}
