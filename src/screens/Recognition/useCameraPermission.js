import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { usePhoneStatus } from '@hooks/usePhoneStatus';

/**
 * Asks for the camera once, and checks again on each return to the app. Returns whether access is
 * granted, or undefined until the first answer.
 */
export function useCameraPermission() {
  const { camera } = useRuntime().services;
  const isForeground = usePhoneStatus((phone) => phone.isForeground);
  const [isGranted, setIsGranted] = useState();
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    if (!isForeground) return;
    // Android's permission dialog itself backgrounds the app, so a second request would loop.
    const answer = hasRequestedRef.current ? camera.checkPermission() : camera.requestPermission();
    hasRequestedRef.current = true;
    answer.then(setIsGranted, () => setIsGranted(false));
  }, [camera, isForeground]);

  return isGranted;
}
