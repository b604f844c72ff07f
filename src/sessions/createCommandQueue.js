/** Runs the commands of each channel in the order of their calls. */
export function createCommandQueue() {
  const lastCommands = new Map();

  /**
   * Runs `action` after the channel's last command. A repeat of that command, as from a double
   * tap, has the same `commandKey` and shares its result.
   */
  function enqueueCommand(channel, commandKey, action) {
    const lastCommand = lastCommands.get(channel);
    if (lastCommand?.commandKey === commandKey) return lastCommand.result;

    const started = lastCommand ? lastCommand.result.then(action, action) : action();
    const result = started.finally(() => {
      if (lastCommands.get(channel).result === result) lastCommands.delete(channel);
    });
    lastCommands.set(channel, { commandKey, result });
    return result;
  }

  return { enqueueCommand };
}
