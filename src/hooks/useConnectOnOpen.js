import { useEffect, useEffectEvent } from 'react';
import { useSessionCommands } from './useSessionCommands';

/** Connects once, when a device's first screen opens. */
export function useConnectOnOpen(deviceId) {
  const { connectDevice } = useSessionCommands();
  const handleOpen = useEffectEvent(connectDevice);
  useEffect(() => {
    handleOpen(deviceId);
  }, [deviceId]);
}
