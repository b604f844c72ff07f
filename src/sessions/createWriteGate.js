/** Orders the writes of each channel, and tells which reads may settle a channel's force. */
export function createWriteGate() {
  const pendingWrites = new Map();
  const lastWriteNumbers = new Map();
  let finishedWriteCount = 0;

  /**
   * Runs `write` after the channel's pending write. A repeat of the pending write, as from a
   * double tap, has the same `writeKey` and shares its result.
   */
  function runWrite(channel, writeKey, write) {
    const previousWrite = pendingWrites.get(channel);
    if (previousWrite?.writeKey === writeKey) return previousWrite.result;

    const pendingWrite = { writeKey };
    pendingWrites.set(channel, pendingWrite);
    pendingWrite.result = (
      previousWrite ? previousWrite.result.then(write, write) : write()
    ).finally(() => {
      finishedWriteCount += 1;
      lastWriteNumbers.set(channel, finishedWriteCount);
      if (pendingWrites.get(channel) === pendingWrite) pendingWrites.delete(channel);
    });
    return pendingWrite.result;
  }

  /** Call before a read. The result tells whether that read started after a channel's last write. */
  function beginRead() {
    const writeCountAtStart = finishedWriteCount;
    return (channel) =>
      !pendingWrites.has(channel) && (lastWriteNumbers.get(channel) ?? 0) <= writeCountAtStart;
  }

  return { runWrite, beginRead };
}
