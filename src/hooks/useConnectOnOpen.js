import { useEffect, useEffectEvent } from 'react';
import { useSessionCommands } from './useSessionCommands';

/** Connects once, when a device's first screen opens. */
export function useConnectOnOpen(deviceId) {
  const { connect } = useSessionCommands();
  const connectDevice = useEffectEvent(connect);
  useEffect(() => {
    connectDevice(deviceId);
  }, [deviceId]);
}
