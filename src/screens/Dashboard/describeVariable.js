/** For example "FLOW_TEMP · °C". */
export function describeVariable(t, { type, ref, unit }) {
  if (type === 'alarmCount') return t('dashboard:alarmCountSource');
  const detail = type === 'binary' ? t('dashboard:types.binary') : unit;
  return [ref, detail].filter(Boolean).join(' · ');
}
