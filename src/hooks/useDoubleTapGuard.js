import { useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

function createGuard() {
  let startTime = 0;
  return {
    startBlocking() {
      startTime = Date.now();
    },
    isBlocking: () => Math.abs(Date.now() - startTime) < DOUBLE_TAP_INTERVAL_MS,
  };
}

/**
 * For a button that can take the place of the control that was just pressed, and so receive the
 * second tap of a double tap. `isBlocking()` is true for that long after `startBlocking()`.
 */
export function useDoubleTapGuard() {
  return useState(createGuard)[0];
}
