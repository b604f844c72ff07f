import { format } from 'date-fns';

/** A controller's clock. It shows the phone's local time, plus an offset that a test can set. */
export function createClock() {
  let offsetMs = 0;
  return {
    getStatus: () => ({ localTime: format(Date.now() + offsetMs, "yyyy-MM-dd'T'HH:mm:ss") }),
    controls: {
      setClockOffset(nextOffsetMs) {
        offsetMs = nextOffsetMs;
      },
    },
  };
}
