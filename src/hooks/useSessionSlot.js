import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { getDeviceIcon, MAX_ACTIVE_SESSIONS } from '@domain/devices';
import { selectOwnForces } from '@domain/forces';
import { isActive } from '@sessions/sessionState';
import { useDialogs } from './useDialogs';

/**
 * Returns `requestSlot(deviceId, disconnectDevice)`, which resolves to true when the device may connect.
 * At the session limit it asks which device to pass to `disconnectDevice`.
 */
export function useSessionSlot() {
  const { t } = useTranslation('connection');
  const { repositories, sessions } = useRuntime();
  const { askQuestion } = useDialogs();

  function describeSession(deviceId) {
    const device = repositories.devices.getRecord(deviceId);
    const { state, forces } = sessions.getSession(deviceId).getState();
    const count = selectOwnForces(forces).length;
    const details = [
      device.model,
      t(`states.${state}`),
      count > 0 && t('forcing:forcedCount', { count }),
    ];
    return {
      value: deviceId,
      icon: getDeviceIcon(device),
      tone: count > 0 ? 'warning' : 'primary',
      title: device.name,
      description: details.filter(Boolean).join(' · '),
    };
  }

  return async function requestSlot(deviceId, disconnectDevice) {
    if (isActive(sessions.getSession(deviceId).getState()) || sessions.hasFreeSlot()) return true;
    const selectedId = await askQuestion({
      icon: 'link-variant-off',
      title: t('limit.title', { count: MAX_ACTIVE_SESSIONS }),
      message: t('limit.message', { name: repositories.devices.getRecord(deviceId).name }),
      items: sessions.listActiveIds().map(describeSession),
      actions: [{ value: null, label: t('common:cancel'), variant: 'outlined' }],
    });
    return selectedId !== null && disconnectDevice(selectedId);
  };
}
