import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { useDialogs } from '@hooks/useDialogs';
import { setPointStatus } from '@operations/setPointStatus';

/** Returns `setStatus(status)`, which resolves to true once stored and shows a failure. */
export function useStatusSetter(deviceId, channel) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { reportFailure } = useDialogs();
  return (status) =>
    reportFailure(t('saveFailed'), setPointStatus(runtime, deviceId, channel, status));
}
