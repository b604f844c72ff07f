import { useEffect, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * The second tap of a double tap lands on whatever replaced the first control. `isBlocking()` is
 * true for that long after mount and after `restart()`.
 */
export function useDoubleTapGuard() {
  const startTimeRef = useRef(0);

  function restart() {
    startTimeRef.current = Date.now();
  }

  useEffect(restart, []);
  return {
    restart,
    isBlocking: () => Math.abs(Date.now() - startTimeRef.current) < DOUBLE_TAP_INTERVAL_MS,
  };
}
