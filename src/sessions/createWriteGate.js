/** Tells which reads may settle a channel's force: those that started after its last write ended. */
export function createWriteGate() {
  const pendingChannels = new Set();
  const lastWriteNumbers = new Map();
  let finishedWriteCount = 0;

  /** Callers run one `write` per channel at a time. */
  async function trackWrite(channel, write) {
    pendingChannels.add(channel);
    try {
      return await write();
    } finally {
      pendingChannels.delete(channel);
      finishedWriteCount += 1;
      lastWriteNumbers.set(channel, finishedWriteCount);
    }
  }

  /** Call before a read. Returns `canSettle(channel)`, to be called with its response. */
  function beginRead() {
    const writeCountAtStart = finishedWriteCount;
    return (channel) =>
      !pendingChannels.has(channel) && (lastWriteNumbers.get(channel) ?? 0) <= writeCountAtStart;
  }

  return { trackWrite, beginRead };
}
