import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { useDevice } from '@hooks/useDevices';
import { useLivePoints } from '@hooks/useLivePoints';
import { usePoints } from '@hooks/usePoints';
import { useRecord } from '@hooks/useRecord';
import { ReportEditor } from './ReportEditor';

export function ReportScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation('report');
  const device = useDevice(deviceId);
  const points = usePoints(deviceId);
  const records = useRecord(useRuntime().repositories.reports, deviceId);
  useLivePoints(deviceId);

  const toolbar = (
    <Toolbar
      title={t('title')}
      subtitle={`${device.name} · ${device.model}`}
      onBack={navigation.goBack}
    />
  );

  if (!points || !records) {
    return (
      <Screen toolbar={toolbar}>
        <EmptyState busy title={t('common:loading')} />
      </Screen>
    );
  }
  return <ReportEditor toolbar={toolbar} deviceId={deviceId} points={points} records={records} />;
}
