import { DeviceLinkError } from './DeviceLinkError';
import { isInteger } from './predicates';

const DEFAULT_FORCE_SECONDS = 15 * 60;

function extractReading({ values, forces, faults }, channel) {
  if (values[channel] === undefined) {
    throw new DeviceLinkError('invalidResponse', `The readings lack channel=${channel}`);
  }
  const force = forces[channel];
  return {
    channel,
    rawValue: values[channel],
    force: force ? { rawValue: force.rawValue, remainingSeconds: force.remainingSeconds } : null,
    fault: faults[channel] ?? null,
  };
}

function listChannels({ firstChannel, channelCount }) {
  return Array.from({ length: channelCount }, (_, index) => firstChannel + index);
}

/** The methods of an I/O module, on top of `callMethod(method, params)`. */
export function createPointMethods(callMethod) {
  let knownChannels = [];

  async function listPoints() {
    const { groups } = await callMethod('listPoints');
    const channels = groups.flatMap(listChannels);
    if (new Set(channels).size < channels.length) {
      throw new DeviceLinkError('invalidResponse', 'Two groups contain the same channel');
    }
    knownChannels = channels;
    return groups;
  }

  async function readPoint(channel) {
    return extractReading(await callMethod('readPoints', { channels: [channel] }), channel);
  }

  async function readPoints() {
    const readings = await callMethod('readPoints');
    // Forced channels count as expected, so that an incomplete result cannot hide a force.
    const reportedChannels = Object.keys({ ...readings.values, ...readings.forces }).map(Number);
    return [...new Set([...knownChannels, ...reportedChannels])]
      .sort((first, second) => first - second)
      .map((channel) => extractReading(readings, channel));
  }

  async function force(channel, rawValue, { durationSeconds = DEFAULT_FORCE_SECONDS } = {}) {
    // JSON turns NaN and Infinity into null, which the device reads as a force without an end.
    if (durationSeconds !== null && !isInteger(durationSeconds)) {
      const message = `durationSeconds=${durationSeconds} is neither an integer nor null`;
      throw new DeviceLinkError('rejected', message, { deviceCode: 'invalidParams' });
    }
    const readings = await callMethod('forceOutput', { channel, rawValue, durationSeconds });
    return extractReading(readings, channel);
  }

  async function release(channel) {
    return extractReading(await callMethod('releaseOutput', { channel }), channel);
  }

  return { listPoints, readPoint, readPoints, force, release };
}
