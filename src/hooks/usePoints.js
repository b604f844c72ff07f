import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { createPointText } from '@domain/pointText';
import { useFormatter } from '@i18n/useFormatter';
import { useDeviceSession } from './useDeviceSession';
import { useRecord } from './useRecord';

/**
 * The module's stored points, undefined while they load. Also brings its stored readings into the
 * session state, for use while disconnected.
 */
export function usePoints(deviceId) {
  const session = useDeviceSession(deviceId);
  useEffect(() => {
    session.loadReadings();
  }, [session]);
  return useRecord(useRuntime().repositories.points, deviceId);
}

export function usePointText() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createPointText(t, formatter), [t, formatter]);
}
