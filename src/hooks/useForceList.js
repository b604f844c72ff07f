import { useTranslation } from 'react-i18next';
import { useRuntime } from '@context/RuntimeContext';
import { selectOwnForces } from '@domain/forces';
import { findByChannel, getPointName, getTerminalName } from '@domain/points';
import { usePointText } from './usePoints';

/** Returns `listForces(deviceIds)`, which resolves to this phone's forces as the items of a dialog. */
export function useForceList() {
  const { t } = useTranslation('forcing');
  const { repositories, sessions } = useRuntime();
  const { formatValueWithUnit } = usePointText();

  async function listDeviceForces(deviceId) {
    const points = await repositories.points.loadRecord(deviceId);
    const deviceName = repositories.devices.getRecord(deviceId).name;
    return selectOwnForces(sessions.getSession(deviceId).getState().forces).map(
      ({ channel, rawValue, state }) => {
        const point = findByChannel(points, channel);
        const details = [
          point?.label && getTerminalName(point),
          deviceName,
          state === 'unknown' && t('unknown'),
        ];
        return {
          title: point ? getPointName(point) : t('points:channel', { channel }),
          description: details.filter(Boolean).join(' · '),
          detail: point && formatValueWithUnit(point, rawValue),
        };
      },
    );
  }

  return async function listForces(deviceIds) {
    return (await Promise.all(deviceIds.map(listDeviceForces))).flat();
  };
}
