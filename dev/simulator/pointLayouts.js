const RAW_RANGES = {
  contact: { rawMin: 0, rawMax: 1 },
  relay: { rawMin: 0, rawMax: 1 },
  '0-10V': { rawMin: 0, rawMax: 1_000 },
  '4-20mA': { rawMin: 400, rawMax: 2_000 },
};

/** Each model's terminals in channel order, as [kind, channelCount, signal]. */
const LAYOUTS = {
  'IO-8': [
    ['DI', 2, 'contact'],
    ['DO', 2, 'relay'],
    ['AI', 1, '0-10V'],
    ['AI', 1, '4-20mA'],
    ['AO', 2, '0-10V'],
  ],
  'IO-8DI': [['DI', 8, 'contact']],
  'IO-16': [
    ['DI', 6, 'contact'],
    ['DO', 4, 'relay'],
    ['AI', 1, '0-10V'],
    ['AI', 1, '4-20mA'],
    ['AI', 1, '0-10V'],
    ['AI', 1, '4-20mA'],
    ['AO', 2, '0-10V'],
  ],
  'IO-64E': [
    ['DI', 24, 'contact'],
    ['DO', 16, 'relay'],
    ['AI', 8, '0-10V'],
    ['AI', 8, '4-20mA'],
    ['AO', 6, '0-10V'],
    ['AO', 2, '4-20mA'],
  ],
};

/** Returns the `listPoints` groups of `model`. */
export function createGroups(model) {
  let nextChannel = 1;
  return LAYOUTS[model].map(([kind, channelCount, signal]) => {
    const firstChannel = nextChannel;
    nextChannel += channelCount;
    return { kind, firstChannel, channelCount, signal, ...RAW_RANGES[signal] };
  });
}
