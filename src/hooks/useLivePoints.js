import { useCallback, useEffect, useState } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { findByChannel } from '@domain/points';
import { appendSample } from '@domain/trend';
import { useDeviceSession, usePolling, useSessionState } from './useDeviceSession';

const LIST_INTERVAL_MS = 5000;
const DETAIL_INTERVAL_MS = 1000;
export const POINT_TREND_WINDOW_MS = 60_000;

/** Refreshes all points of the module while the screen is visible. */
export function useLivePoints(deviceId) {
  usePolling(deviceId, useDeviceSession(deviceId).readPoints, LIST_INTERVAL_MS);
}

/** Refreshes one point while the screen is visible. */
export function useLivePoint(deviceId, channel) {
  const session = useDeviceSession(deviceId);
  const readPoint = useCallback(() => session.readPoint(channel), [session, channel]);
  usePolling(deviceId, readPoint, DETAIL_INTERVAL_MS);
}

/** `{ rawValue, fault, isStale }`, or undefined. A refresh with the same value renders nothing. */
export function useReading(deviceId, channel) {
  return useSessionState(deviceId, ({ readings }) => {
    if (!readings[channel]) return undefined;
    const { rawValue, fault, isStale } = readings[channel];
    return { rawValue, fault, isStale };
  });
}

export function useForce(deviceId, channel) {
  return useSessionState(deviceId, ({ forces }) => findByChannel(forces, channel));
}

/** The raw values of the last minute since mount; a fault is a null value. */
export function useRawSamples(deviceId, channel) {
  const { store } = useRuntime().sessions;
  const [samples, setSamples] = useState([]);

  useEffect(
    () =>
      store.subscribe((sessions, previousSessions) => {
        const reading = sessions[deviceId]?.readings[channel];
        if (
          !reading ||
          reading.isStale ||
          reading === previousSessions[deviceId]?.readings[channel]
        ) {
          return;
        }
        const sample = { time: reading.readAt, value: reading.fault ? null : reading.rawValue };
        setSamples((previousSamples) =>
          appendSample(previousSamples, sample, POINT_TREND_WINDOW_MS),
        );
      }),
    [store, deviceId, channel],
  );

  return samples;
}
