import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { getDefaultDeviceName } from '@domain/devices';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useSaveDevice } from '@hooks/useSaveDevice';
import { describeError } from '@i18n/describeError';
import { getSessionRoute } from '@screens/Session/getSessionRoute';

/** Connects to a scan result and saves it. `step` is null, connecting, password or failed. */
export function useScanConnection() {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { repositories, sessions } = useRuntime();
  const { askConfirmation } = useDialogs();
  const { saveDevice, cancel: cancelTest } = useSaveDevice();
  const [progress, setProgress] = useState({ step: null });

  function findConnectedDevice({ serial }) {
    const device = repositories.devices.findBySerial(serial);
    const isConnected =
      device?.transport === 'ble' &&
      sessions.getSession(device.id).getState().state === 'connected';
    return isConnected ? device : null;
  }

  async function saveAndOpen(target, password) {
    const endpoint = { transport: 'ble', bleId: target.bleId };
    const device =
      findConnectedDevice(target) ??
      (await saveDevice({ endpoint, password, expectedSerial: target.serial }));
    if (device) navigation.replace(...getSessionRoute(device));
  }

  async function connectTo(target) {
    setProgress({ step: 'connecting', target });
    try {
      await saveAndOpen(target);
    } catch (error) {
      setProgress({ step: error.code === 'unauthorized' ? 'password' : 'failed', target });
      if (error.code !== 'unauthorized') await offerRetry(target, error);
    }
  }

  async function offerRetry(target, error) {
    const shouldRetry = await askConfirmation({
      icon: 'bluetooth-off',
      tone: 'error',
      title: t('scan.failedTitle', { name: getDefaultDeviceName(target) }),
      message: describeError(t, error),
      confirmLabel: t('common:retry'),
    });
    if (shouldRetry) await connectTo(target);
    else setProgress({ step: null });
  }

  function cancelConnection() {
    cancelTest();
    setProgress({ step: null });
  }

  const [select] = useAsyncAction(connectTo);
  return {
    ...progress,
    select,
    cancelConnection,
    submitPassword: (password) => saveAndOpen(progress.target, password),
  };
}
