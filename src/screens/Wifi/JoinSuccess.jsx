import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Stack } from '@components/atoms/Stack';
import { Banner } from '@components/molecules/Banner';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { useRuntime } from '@context/RuntimeContext';
import { useTransportSwitch } from '@hooks/useTransportSwitch';

export function JoinSuccess({ deviceId, join: { ssid, ip }, toolbar }) {
  const { t } = useTranslation('wifi');
  const navigation = useNavigation();
  const { devices } = useRuntime().repositories;
  const [switchTo, isSwitching] = useTransportSwitch(deviceId);

  async function continueOverIp() {
    await switchTo('ip');
    const hasSwitched = devices.getRecord(deviceId).transport === 'ip';
    if (hasSwitched) navigation.popTo('Controller', { deviceId });
  }

  return (
    <Screen
      toolbar={toolbar}
      footer={
        <Stack fill gap="xs">
          <Button
            icon="lan-connect"
            label={t('continueOverIp')}
            loading={isSwitching}
            onPress={continueOverIp}
          />
          <Button variant="text" label={t('success.stayOnBluetooth')} onPress={navigation.goBack} />
        </Stack>
      }
    >
      <EmptyState icon="wifi-check" tone="success" title={t('success.title', { ssid })} />
      <Card gap="xs" align="center">
        <AppText variant="caption" color="textSecondary">
          {t('success.address')}
        </AppText>
        <AppText variant="headline" selectable maxFontSizeMultiplier={1}>
          {ip}
        </AppText>
      </Card>
      <Banner icon="information-outline" message={t('success.sameNetwork')} />
    </Screen>
  );
}
