import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '@context/RuntimeContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { usePhoneStatus } from '@hooks/usePhoneStatus';
import { useSessionCommands } from '@hooks/useSessionCommands';

/** Home and a kill cannot be intercepted, so this asks at start and on return, once per force. */
export function ResumeForcePrompt() {
  const { sessions } = useRuntime();
  const { resolveForces } = useSessionCommands();
  const isForeground = usePhoneStatus((phone) => phone.isForeground);

  const [promptForForces] = useAsyncAction(async () => {
    const deviceIds = Object.entries(sessions.store.getState())
      .filter(([, { forces }]) => forces.some(({ isOwn, hasPrompted }) => isOwn && !hasPrompted))
      .map(([deviceId]) => deviceId);
    await resolveForces(deviceIds, 'resume');
    await Promise.all(
      deviceIds.map((deviceId) => sessions.getSession(deviceId).markForcesPrompted()),
    );
  });
  const handleResume = useEffectEvent(promptForForces);

  useEffect(() => {
    if (isForeground) handleResume();
  }, [isForeground]);

  return null;
}
