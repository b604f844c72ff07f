import { isExistingDate } from './dates';
import {
  allowNull,
  isBoolean,
  isInteger,
  isNonNegativeInteger,
  isNumber,
  isObject,
  isPositiveInteger,
  isString,
  matchArray,
  matchOneOf,
  matchPattern,
  matchRecord,
  matchShape,
} from './predicates';

/** Bounds the memory that one `listPoints` result can make the app allocate. */
const MAX_CHANNEL_COUNT = 1_024;

const isChannelKey = matchPattern(/^[1-9]\d{0,3}$/);
const isCursor = (value) => isString(value) || isInteger(value);
const isRemainingSeconds = (value) => isNumber(value) && value >= 0;
const isTime = matchPattern(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);
// Only the format of these two is checked: an unset clock must not cost the connection or the log.
const isLocalTime = matchPattern(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/);
const isUtcTime = matchPattern(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|\+00:00)$/);
export const isIpv4 = matchPattern(/^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?!$)|$)){4}$/);

const isForces = matchRecord(
  isChannelKey,
  matchShape({ rawValue: isInteger, remainingSeconds: allowNull(isRemainingSeconds) }),
);

const isReadings = matchShape({
  values: matchRecord(isChannelKey, isInteger),
  forces: isForces,
  faults: matchRecord(isChannelKey, matchOneOf(['openLoop', 'shortCircuit', 'overRange'])),
});

const hasGroupShape = matchShape({
  kind: matchOneOf(['DI', 'DO', 'AI', 'AO']),
  firstChannel: isPositiveInteger,
  channelCount: isPositiveInteger,
  signal: matchOneOf(['contact', 'relay', '0-10V', '4-20mA']),
  rawMin: isInteger,
  rawMax: isInteger,
});

const isGroup = (group) =>
  hasGroupShape(group) &&
  group.rawMin < group.rawMax &&
  group.firstChannel + group.channelCount - 1 <= MAX_CHANNEL_COUNT;

const isVariable = matchShape({
  ref: isString,
  name: isString,
  type: matchOneOf(['analog', 'binary']),
  unit: isString,
  min: allowNull(isNumber),
  max: allowNull(isNumber),
});

export const isSlot = matchShape({
  weekday: matchOneOf([1, 2, 3, 4, 5, 6, 7]),
  start: isTime,
  end: isTime,
});

export const isException = matchShape({ date: isExistingDate, mode: matchOneOf(['on', 'off']) });

const isScheduleChannel = matchShape({
  channel: isNonNegativeInteger,
  name: isString,
  revision: isInteger,
  slots: matchArray(isSlot),
  exceptions: matchArray(isException),
});

const isEvent = matchShape({
  eventId: isNonNegativeInteger,
  occurredAt: isUtcTime,
  severity: matchOneOf(['info', 'warning', 'alarm']),
  source: isString,
  message: isString,
  active: isBoolean,
  ackAt: allowNull(isUtcTime),
  ackBy: allowNull(isString),
});

const isNetwork = matchShape({
  ssid: isString,
  rssi: isNumber,
  security: matchOneOf(['open', 'wpa']),
});

const STATUS_SHAPES = {
  ioModule: matchShape({ forces: isForces }),
  controller: matchShape({ activeAlarmCount: isNonNegativeInteger, localTime: isLocalTime }),
};

const RESULT_SHAPES = {
  listPoints: matchShape({ groups: matchArray(isGroup) }),
  readPoints: isReadings,
  forceOutput: isReadings,
  releaseOutput: isReadings,
  listVariables: matchShape({ variables: matchArray(isVariable), nextCursor: allowNull(isCursor) }),
  readVariables: matchShape({ values: matchRecord(isString, allowNull(isNumber)) }),
  readSchedule: matchShape({ channels: matchArray(isScheduleChannel) }),
  writeSchedule: matchShape({ revision: isInteger }),
  readEvents: matchShape({
    logId: isString,
    events: matchArray(isEvent),
    nextCursor: isCursor,
    hasMore: isBoolean,
  }),
  acknowledgeEvent: matchShape({ event: isEvent }),
  listWifiNetworks: matchShape({ networks: matchArray(isNetwork) }),
  setWifi: isObject,
  getWifiStatus: matchShape({
    state: matchOneOf(['idle', 'joining', 'joined', 'failed']),
    ssid: allowNull(isString),
    ip: allowNull(isIpv4),
    failureReason: matchOneOf(['wrongPassword', 'networkNotFound', 'noAddress', null]),
  }),
};

export function hasResultShape(method, deviceKind, result) {
  const isValid = method === 'getStatus' ? STATUS_SHAPES[deviceKind] : RESULT_SHAPES[method];
  return isValid(result);
}
