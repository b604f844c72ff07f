import { useRef, useState } from 'react';

/** Returns `[run, isRunning]`. `run` calls `action`, and ignores presses until that has settled. */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
