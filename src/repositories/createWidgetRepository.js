import { createStore } from 'zustand/vanilla';
import { appendReadings } from '@domain/widgetReadings';
import { getRange, moveWidget, upsertWidget, WIDGET_TYPES_BY_VARIABLE_TYPE } from '@domain/widgets';
import { createTable } from './createTable';
import { hasShape } from './recordShapes';

const WIDGET_SHAPE = { id: 'string', type: 'string', title: 'string' };
const VARIABLE_SHAPE = { ref: 'string', name: 'string', type: 'string', unit: 'string' };

function hasLimits({ min, max }) {
  return [min, max].every((limit) => limit === null || typeof limit === 'number');
}

function isWidget(widget) {
  return (
    hasShape(widget, WIDGET_SHAPE) &&
    hasShape(widget.variable, VARIABLE_SHAPE) &&
    WIDGET_TYPES_BY_VARIABLE_TYPE[widget.variable.type]?.includes(widget.type) &&
    [widget, widget.variable].every(hasLimits) &&
    (widget.type !== 'gauge' || getRange(widget) !== null)
  );
}

/**
 * The widgets of each controller, in display order. What is read for them stays in memory, so
 * polling never writes to storage.
 */
export function createWidgetRepository(database) {
  const table = createTable(database, {
    recordType: 'widgets',
    defaultValue: [],
    isValid: (widgets) => Array.isArray(widgets) && widgets.every(isWidget),
  });
  /** By device id, a Map from each variable's ref to its recent `{ time, value }` samples. */
  const sampleStore = createStore(() => ({}));
  /** By device id, `{ variables, connectedAt }`: the list, and the connection that read it. */
  const variableStore = createStore(() => ({}));

  function recordReadings(deviceId, valuesByRef, time) {
    sampleStore.setState((samples) => ({
      [deviceId]: appendReadings(samples[deviceId] ?? new Map(), valuesByRef, time),
    }));
  }

  async function removeRecord(deviceId) {
    await table.removeRecord(deviceId);
    sampleStore.setState({ [deviceId]: undefined });
    variableStore.setState({ [deviceId]: undefined });
  }

  return {
    ...table,
    sampleStore,
    variableStore,
    recordReadings,
    removeRecord,
    saveWidget: (deviceId, widget) =>
      table.updateRecord(deviceId, (widgets) => upsertWidget(widgets, widget)),
    moveWidget: (deviceId, widgetId, toIndex) =>
      table.updateRecord(deviceId, (widgets) => moveWidget(widgets, widgetId, toIndex)),
    removeWidget: (deviceId, widgetId) =>
      table.updateRecord(deviceId, (widgets) => widgets.filter(({ id }) => id !== widgetId)),
  };
}
