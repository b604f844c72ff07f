import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@components/molecules/Banner';
import { useRuntime } from '@context/RuntimeContext';
import { selectOwnForces } from '@domain/forces';
import { useSessionState } from '@hooks/useDeviceSession';
import { useDevice } from '@hooks/useDevices';
import { getSessionRoute } from '@screens/Session/getSessionRoute';
import { useStyles } from './DevicesScreen.styles';

function selectNotifiedIds(sessionsById) {
  return Object.keys(sessionsById).filter((deviceId) => {
    const { forces, endedForces } = sessionsById[deviceId];
    return selectOwnForces(forces).length > 0 || endedForces.length > 0;
  });
}

function ForceNotice({ deviceId }) {
  const { t } = useTranslation('forcing');
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  const { forcedCount, endedCount, isUnknown } = useSessionState(
    deviceId,
    ({ forces, endedForces }) => ({
      forcedCount: selectOwnForces(forces).length,
      endedCount: endedForces.length,
      isUnknown: selectOwnForces(forces).some(({ state }) => state === 'unknown'),
    }),
  );
  if (!device) return null;

  const { name } = device;
  const actions = [
    { label: t('review'), onPress: () => navigation.navigate(...getSessionRoute(device)) },
  ];
  const forcedMessage = [
    t('forcedOnDevice', { count: forcedCount, name }),
    isUnknown && t('unknown'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {forcedCount > 0 ? (
        <Banner tone="warning" icon="hand-back-right" message={forcedMessage} actions={actions} />
      ) : null}
      {endedCount > 0 ? (
        <Banner
          icon="timer-check-outline"
          message={t('endedOnDevice', { count: endedCount, name })}
          actions={actions}
        />
      ) : null}
    </>
  );
}

/** Stays above the scrolling device list, so that a forced output is never out of sight. */
export function ForceNotices() {
  const styles = useStyles();
  const deviceIds = useStore(useRuntime().sessions.store, useShallow(selectNotifiedIds));
  if (deviceIds.length === 0) return null;
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.noticesContent}>
      {deviceIds.map((deviceId) => (
        <ForceNotice key={deviceId} deviceId={deviceId} />
      ))}
    </ScrollView>
  );
}
