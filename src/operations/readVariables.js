import { ALARM_COUNT_VARIABLE } from '@domain/widgets';

async function readValues(link, refs) {
  const alarmCountRef = ALARM_COUNT_VARIABLE.ref;
  const valuesByRef = await link.readVariables(refs.filter((ref) => ref !== alarmCountRef));
  if (!refs.includes(alarmCountRef)) return valuesByRef;
  const { activeAlarmCount } = await link.getStatus();
  return { ...valuesByRef, [alarmCountRef]: activeAlarmCount };
}

/** Reads `refs` and records one sample of each. */
export async function sampleVariables({ repositories, sessions }, deviceId, refs) {
  // A request without traffic would count as a response from the controller.
  if (refs.length === 0) return;
  // A sample is dated by its request: a response can wait while the app is suspended.
  const requestTime = Date.now();
  const valuesByRef = await sessions
    .getSession(deviceId)
    .sendRequest((link) => readValues(link, refs));
  repositories.widgets.recordReadings(deviceId, valuesByRef, requestTime);
}

export async function refreshDashboard(runtime, deviceId) {
  const widgets = await runtime.repositories.widgets.loadRecord(deviceId);
  const refs = widgets.map(({ variable }) => variable.ref);
  await sampleVariables(runtime, deviceId, refs);
}

/** Reads the variable list once per connection, since it takes many requests over Bluetooth. */
export async function loadVariableList({ repositories, sessions }, deviceId) {
  const { variableStore } = repositories.widgets;
  const session = sessions.getSession(deviceId);
  const { connectedAt } = session.getState();
  if (variableStore.getState()[deviceId]?.connectedAt === connectedAt) return;
  const variables = await session.sendRequest((link) => link.listVariables());
  variableStore.setState({ [deviceId]: { variables, connectedAt } });
}
