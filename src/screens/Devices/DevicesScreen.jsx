import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@components/atoms/Button';
import { DeviceIllustration } from '@components/molecules/DeviceIllustration';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { MAX_ACTIVE_SESSIONS } from '@domain/devices';
import { useDevices } from '@hooks/useDevices';
import { DeviceRow } from './DeviceRow';
import { useStyles } from './DevicesScreen.styles';
import { ForceNotices } from './ForceNotices';
import { RenameSheet } from './RenameSheet';
import { StorageProblemBanner } from './StorageProblemBanner';
import { useExitPrompt } from './useExitPrompt';

function countConnected(sessionsById) {
  return Object.values(sessionsById).filter(({ state }) => state === 'connected').length;
}

export function DevicesScreen({ navigation }) {
  const { t } = useTranslation('devices');
  const styles = useStyles();
  const devices = useDevices();
  const connectedCount = useStore(useRuntime().sessions.store, countConnected);
  const [renamedDevice, setRenamedDevice] = useState(null);
  useExitPrompt();

  const scanAction = { icon: 'bluetooth', onPress: () => navigation.navigate('Scan') };
  const addAction = { icon: 'lan', onPress: () => navigation.navigate('DeviceAddress') };

  if (devices.length === 0) {
    return (
      <Screen toolbar={<Toolbar title={t('title')} subtitle={t('tagline')} />}>
        <StorageProblemBanner />
        <EmptyState
          illustration={<DeviceIllustration width={200} />}
          title={t('empty.title')}
          message={t('empty.message')}
          actions={[
            { ...scanAction, label: t('scanBluetooth') },
            { ...addAction, label: t('addByIp') },
          ]}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scrollable={false}
      toolbar={
        <Toolbar
          title={t('title')}
          subtitle={t('sessionCount', { count: connectedCount, max: MAX_ACTIVE_SESSIONS })}
        />
      }
      footer={
        <>
          <Button fill label={t('scanShort')} {...scanAction} />
          <Button
            fill
            variant="outlined"
            label={t('addByIpShort')}
            aria-label={t('addByIp')}
            {...addAction}
          />
        </>
      }
    >
      <ForceNotices />
      <FlatList
        data={devices}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<StorageProblemBanner style={styles.row} />}
        renderItem={({ item }) => <DeviceRow device={item} onRename={setRenamedDevice} />}
      />
      {renamedDevice ? (
        <RenameSheet device={renamedDevice} onClose={() => setRenamedDevice(null)} />
      ) : null}
    </Screen>
  );
}
