// A widget is `{ id, type, title, min, max, variable }`. It keeps a copy of its variable,
// `{ ref, name, type, unit, min, max }`, so that it stays meaningful without the controller.

export const WIDGET_TYPES_BY_VARIABLE_TYPE = {
  analog: ['value', 'gauge', 'trend'],
  binary: ['binary'],
  alarmCount: ['alarmCount'],
};

/** The alarm count comes from getStatus. Its `ref` is longer than any that a controller can use. */
export const ALARM_COUNT_VARIABLE = {
  ref: 'status:activeAlarmCount',
  type: 'alarmCount',
  unit: '',
  min: null,
  max: null,
};

export function supportsRange(widgetType) {
  return WIDGET_TYPES_BY_VARIABLE_TYPE.analog.includes(widgetType);
}

/** Returns `{ min, max }` of a widget or a variable, or null unless both limits are set in order. */
export function getRange({ min, max }) {
  return min !== null && max !== null && min < max ? { min, max } : null;
}

/** A trend fits its samples by default: a sensor's full range would flatten the line. */
export function getDefaultRange(variable, widgetType) {
  return supportsRange(widgetType) && widgetType !== 'trend' ? getRange(variable) : null;
}

/** Replaces the widget that has the same id, or appends `widget`. */
export function upsertWidget(widgets, widget) {
  if (!widgets.some(({ id }) => id === widget.id)) return [...widgets, widget];
  return widgets.map((otherWidget) => (otherWidget.id === widget.id ? widget : otherWidget));
}

export function moveWidget(widgets, widgetId, toIndex) {
  const widget = widgets.find(({ id }) => id === widgetId);
  if (!widget || toIndex < 0 || toIndex >= widgets.length) return widgets;
  const otherWidgets = widgets.filter((otherWidget) => otherWidget !== widget);
  return [...otherWidgets.slice(0, toIndex), widget, ...otherWidgets.slice(toIndex)];
}
