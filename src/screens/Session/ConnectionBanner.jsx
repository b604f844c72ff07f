import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { useSessionState } from '@hooks/useDeviceSession';
import { useDevice } from '@hooks/useDevices';
import { useSameNetworkProblem } from '@hooks/useSameNetworkProblem';
import { describeError } from '@i18n/describeError';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { useRecoveryActions } from './useRecoveryActions';

/**
 * Says why a device is not usable and offers the next step; renders nothing while it is. With
 * `requiresIp`, a Bluetooth session counts as not usable.
 */
export function ConnectionBanner({ deviceId, requiresIp, style }) {
  const { t } = useTranslation('connection');
  const device = useDevice(deviceId);
  const { state, error } = useSessionState(deviceId, (session) => ({
    state: session.state,
    error: session.error,
  }));
  const networkProblem = useSameNetworkProblem(deviceId, { requiresIp });
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const actions = useRecoveryActions({
    device,
    state,
    error,
    networkProblem,
    requiresIp,
    onEnterPassword: () => setIsPasswordSheetOpen(true),
  });

  function getBannerProps() {
    if (networkProblem) {
      return {
        tone: 'warning',
        icon: 'wifi-off',
        title: t(`sameNetwork.title.${device.kind}`),
        message: t(`sameNetwork.${networkProblem}`),
      };
    }
    if (state === 'connecting') return { busy: true, message: t('connecting') };
    if (state === 'idle') {
      return { tone: 'neutral', icon: 'link-variant-off', message: t('disconnected') };
    }
    return {
      tone: 'error',
      icon: state === 'lost' ? 'link-variant-off' : 'alert-circle-outline',
      title: t(state === 'lost' ? 'lostTitle' : 'failedTitle'),
      message: describeError(t, error),
    };
  }

  return (
    <>
      {state !== 'connected' || networkProblem ? (
        <Banner actions={actions} style={style} {...getBannerProps()} />
      ) : null}
      {isPasswordSheetOpen ? (
        <ChangePasswordSheet device={device} onClose={() => setIsPasswordSheetOpen(false)} />
      ) : null}
    </>
  );
}
