import { useEffect, useState } from 'react';
import { usePhoneStatus } from './usePhoneStatus';

/** The current timestamp, refreshed every `intervalMs` and on each return to the foreground. */
export function useNow(intervalMs) {
  const [now, setNow] = useState(Date.now);
  const isForeground = usePhoneStatus((phone) => phone.isForeground);
  useEffect(() => {
    if (!isForeground) return undefined;
    const refreshTime = () => setNow(Date.now());
    const resumeTimer = setTimeout(refreshTime, 0);
    const interval = setInterval(refreshTime, intervalMs);
    return () => {
      clearTimeout(resumeTimer);
      clearInterval(interval);
    };
  }, [intervalMs, isForeground]);
  return now;
}
