import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { usePhoneStatus } from './usePhoneStatus';

/** Asks on mount and when `attemptCount` changes; a return from Settings only checks again. */
function useBluetoothPermission(attemptCount) {
  const { services } = useRuntime();
  const isForeground = usePhoneStatus((phone) => phone.isForeground);
  const [isGranted, setIsGranted] = useState(undefined);

  useEffect(() => {
    services.requestBluetoothPermission().then(setIsGranted);
  }, [services, attemptCount]);

  useEffect(() => {
    if (isForeground && isGranted === false) services.checkBluetoothPermission().then(setIsGranted);
  }, [services, isForeground, isGranted]);

  return isGranted;
}

/**
 * Scans while `isEnabled` and in the foreground. Returns the scanner's `status` and `devices`.
 * Between `freeze` and `unfreeze` the result stays as it is, so that no row moves under a finger.
 */
export function useBluetoothScan(isEnabled) {
  const { linkFactory } = useRuntime();
  const isForeground = usePhoneStatus((phone) => phone.isForeground);
  const [attemptCount, setAttemptCount] = useState(0);
  const isGranted = useBluetoothPermission(attemptCount);
  const [result, setResult] = useState({ status: 'starting', devices: [] });
  const isFrozenRef = useRef(false);
  const latestResultRef = useRef(result);
  const shouldScan = isEnabled && isGranted && isForeground;

  useEffect(() => {
    if (!shouldScan) return undefined;
    isFrozenRef.current = false;
    return linkFactory.getScanner().watchDevices((nextResult) => {
      latestResultRef.current = nextResult;
      if (!isFrozenRef.current) setResult(nextResult);
    });
  }, [linkFactory, shouldScan, attemptCount]);

  function freeze() {
    isFrozenRef.current = true;
  }

  function unfreeze() {
    isFrozenRef.current = false;
    setResult(latestResultRef.current);
  }

  return {
    status: isGranted === false ? 'unauthorized' : result.status,
    devices: result.devices,
    attemptCount,
    retry: () => setAttemptCount(attemptCount + 1),
    freeze,
    unfreeze,
  };
}
