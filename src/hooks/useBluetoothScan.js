import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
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
 * Scans while `isEnabled` and in the foreground. `resultStore` holds the scanner's `devices`.
 * Between `freezeResults` and `unfreezeResults` the result stays as it is, so that no row moves under a finger.
 */
export function useBluetoothScan(isEnabled) {
  const { linkFactory } = useRuntime();
  const isForeground = usePhoneStatus((phone) => phone.isForeground);
  const [attemptCount, setAttemptCount] = useState(0);
  const isGranted = useBluetoothPermission(attemptCount);
  const [resultStore] = useState(() => createStore(() => ({ status: 'starting', devices: [] })));
  const status = useStore(resultStore, (result) => result.status);
  const isFrozenRef = useRef(false);
  const latestResultRef = useRef(resultStore.getState());
  const shouldScan = isEnabled && isGranted && isForeground;

  useEffect(() => {
    if (!shouldScan) return undefined;
    isFrozenRef.current = false;
    return linkFactory.getScanner().watchDevices((nextResult) => {
      latestResultRef.current = nextResult;
      if (!isFrozenRef.current) resultStore.setState(nextResult);
    });
  }, [linkFactory, resultStore, shouldScan, attemptCount]);

  function freezeResults() {
    isFrozenRef.current = true;
  }

  function unfreezeResults() {
    isFrozenRef.current = false;
    resultStore.setState(latestResultRef.current);
  }

  return {
    status: isGranted === false ? 'unauthorized' : status,
    resultStore,
    attemptCount,
    retry: () => setAttemptCount(attemptCount + 1),
    freezeResults,
    unfreezeResults,
  };
}
