/** Admits one call at a time. Writes go ahead of waiting reads; each kind keeps its own order. */
export function createRequestQueue() {
  let waitingEntries = [];
  let activeEntry;

  function admitNextEntry() {
    if (activeEntry) return;
    activeEntry = waitingEntries.find((entry) => entry.isWrite) ?? waitingEntries[0];
    activeEntry?.admit();
  }

  /** Resolves when the call may use the transport, which it then holds until `signal` aborts. */
  function waitForTurn({ signal, isWrite }) {
    return new Promise((resolve) => {
      const entry = { isWrite, admit: resolve };
      waitingEntries.push(entry);
      signal.addEventListener('abort', () => {
        waitingEntries = waitingEntries.filter((other) => other !== entry);
        if (activeEntry === entry) activeEntry = undefined;
        admitNextEntry();
      });
      admitNextEntry();
    });
  }

  return { waitForTurn };
}
