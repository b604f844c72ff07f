import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '@context/RuntimeContext';
import { selectOwnForces } from '@domain/forces';
import { useSessionCommands } from '@hooks/useSessionCommands';

function selectForcedIds(sessionsById) {
  return Object.keys(sessionsById).filter(
    (deviceId) => selectOwnForces(sessionsById[deviceId].forces).length > 0,
  );
}

/** Asks about forced outputs before Android Back leaves the app from this screen. */
export function useExitPrompt() {
  const forcedIds = useStore(useRuntime().sessions.store, useShallow(selectForcedIds));
  const { resolveForces } = useSessionCommands();
  const shouldIntercept = useIsFocused() && forcedIds.length > 0;

  const promptThenExit = useEffectEvent(async () => {
    if (await resolveForces(forcedIds, 'exit')) BackHandler.exitApp();
  });

  useEffect(() => {
    if (!shouldIntercept || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      promptThenExit();
      return true;
    });
    return () => subscription.remove();
  }, [shouldIntercept]);
}
