import { useEffect, useState } from 'react';
import { createRuntime } from '@operations/createRuntime';

/** Creates the runtime and disposes of it on unmount. `status` is loading, ready or failed. */
export function useRuntimeLoader(services) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({ status: 'loading' });

  useEffect(() => {
    const loading = createRuntime(services).then(
      (runtime) => ({ status: 'ready', runtime }),
      () => ({ status: 'failed' }),
    );
    loading.then(setResult);
    return () => {
      loading.then(({ runtime }) => runtime?.disposeRuntime());
    };
  }, [services, attemptCount]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
