import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Banner } from '@components/molecules/Banner';
import { Screen } from '@components/organisms/Screen';
import { Sheet } from '@components/organisms/Sheet';
import { Toolbar } from '@components/organisms/Toolbar';
import { getDefaultDeviceName } from '@domain/devices';
import { useBluetoothScan } from '@hooks/useBluetoothScan';
import { PasswordSheet } from '@screens/Session/PasswordSheet';
import { ScanBlockedState } from './ScanBlockedState';
import { ScanResults } from './ScanResults';
import { useScanConnection } from './useScanConnection';

export function ScanScreen({ navigation }) {
  const { t } = useTranslation('devices');
  const { step, target, select, submitPassword, cancelConnection } = useScanConnection();
  // Android fails a connection that starts during a scan.
  const scan = useBluetoothScan(step === null);
  const isSearching = scan.status === 'starting' || scan.status === 'scanning';

  return (
    <Screen
      scrollable={!isSearching}
      toolbar={
        <Toolbar
          title={t('scan.title')}
          subtitle={t(isSearching ? 'scan.searching' : 'scan.stopped')}
          onBack={navigation.goBack}
        />
      }
    >
      {isSearching ? (
        <ScanResults
          key={scan.attemptCount}
          resultStore={scan.resultStore}
          onSelect={select}
          onTouchStart={scan.freezeResults}
          onTouchEnd={scan.unfreezeResults}
        />
      ) : (
        <ScanBlockedState status={scan.status} onRetry={scan.retry} />
      )}
      {step === 'connecting' ? (
        <Sheet
          icon="bluetooth-connect"
          title={t('scan.connectingTo', { name: getDefaultDeviceName(target) })}
          onDismiss={cancelConnection}
          footer={
            <Button fill variant="outlined" label={t('common:cancel')} onPress={cancelConnection} />
          }
        >
          <Banner busy message={t('scan.verifying')} />
        </Sheet>
      ) : null}
      {step === 'password' ? (
        <PasswordSheet
          deviceName={getDefaultDeviceName(target)}
          onSubmit={submitPassword}
          onCancel={cancelConnection}
        />
      ) : null}
    </Screen>
  );
}
