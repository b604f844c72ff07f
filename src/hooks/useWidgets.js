import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '@context/RuntimeContext';
import { REFRESH_INTERVAL_MS } from '@domain/widgetReadings';
import { loadVariableList, refreshDashboard, sampleVariables } from '@operations/readVariables';
import { usePolling } from './useDeviceSession';
import { useRecord } from './useRecord';

/** The widgets of a controller, undefined while they load, and the edits that store them. */
export function useWidgets(deviceId) {
  const { repositories, services } = useRuntime();
  const repository = repositories.widgets;
  return {
    widgets: useRecord(repository, deviceId),
    saveWidget: ({ id = services.createUuid(), ...widget }) =>
      repository.saveWidget(deviceId, { id, ...widget }),
    moveWidget: (widgetId, toIndex) => repository.moveWidget(deviceId, widgetId, toIndex),
    removeWidget: (widgetId) => repository.removeWidget(deviceId, widgetId),
  };
}

/** Reads the variables of all widgets while the screen is visible. */
export function useDashboardRefresh(deviceId) {
  const runtime = useRuntime();
  const task = useCallback(() => refreshDashboard(runtime, deviceId), [runtime, deviceId]);
  usePolling(deviceId, task, REFRESH_INTERVAL_MS);
}

/** Reads the variable `ref` while the screen is visible. */
export function useVariableRefresh(deviceId, ref) {
  const runtime = useRuntime();
  const task = useCallback(
    () => sampleVariables(runtime, deviceId, [ref]),
    [runtime, deviceId, ref],
  );
  usePolling(deviceId, task, REFRESH_INTERVAL_MS);
}

/** The variables of a controller; undefined until they have been read. */
export function useVariableList(deviceId) {
  const runtime = useRuntime();
  const task = useCallback(() => loadVariableList(runtime, deviceId), [runtime, deviceId]);
  usePolling(deviceId, task, REFRESH_INTERVAL_MS);
  const { variableStore } = runtime.repositories.widgets;
  return useStore(variableStore, (lists) => lists[deviceId]?.variables);
}
