export const WIDGET_ICONS = {
  value: 'numeric',
  gauge: 'gauge',
  trend: 'chart-line',
  binary: 'power',
  alarmCount: 'bell-outline',
};
