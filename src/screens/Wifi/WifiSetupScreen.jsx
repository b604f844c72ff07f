import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import {
  hasTypedInput,
  INITIAL_WIFI_VALUES,
  parseWifiForm,
  wifiFormSchema,
} from '@domain/wifiForm';
import { useSessionState } from '@hooks/useDeviceSession';
import { useDevice } from '@hooks/useDevices';
import { useDiscardPrompt } from '@hooks/useDiscardPrompt';
import { useWifiJoin } from '@hooks/useWifiSetup';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { BluetoothRequired } from './BluetoothRequired';
import { JoinProblemBanner } from './JoinProblemBanner';
import { JoinProgress } from './JoinProgress';
import { JoinSuccess } from './JoinSuccess';
import { NetworkList } from './NetworkList';
import { SendButton } from './SendButton';
import { WifiForm } from './WifiForm';

/** The form values live here, above every step, so that no step or lost connection clears them. */
export function WifiSetupScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation('wifi');
  const device = useDevice(deviceId);
  const isConnected = useSessionState(deviceId, ({ state }) => state === 'connected');
  const { join, startJoin, adoptJoin, resetJoin } = useWifiJoin(deviceId);
  const [isFormOpen, setIsFormOpen] = useState(false);

  const form = useFormik({
    initialValues: INITIAL_WIFI_VALUES,
    validationSchema: wifiFormSchema,
    onSubmit(values) {
      Keyboard.dismiss();
      return startJoin(parseWifiForm(values));
    },
  });
  useDiscardPrompt(join.phase !== 'joined' && hasTypedInput(form.values));

  function openForm(networkValues) {
    form.resetForm({ values: { ...form.values, ...networkValues } });
    resetJoin();
    setIsFormOpen(true);
  }

  function openHiddenForm() {
    openForm(form.values.isHidden ? {} : { ssid: '', security: 'wpa', isHidden: true });
  }

  const toolbar = (
    <Toolbar
      title={t('connection:menu.wifiSetup')}
      subtitle={device.name}
      onBack={navigation.goBack}
    />
  );

  // Each step has its own key, so that it opens scrolled to the top.
  if (join.phase === 'joined') {
    return <JoinSuccess deviceId={deviceId} join={join} toolbar={toolbar} />;
  }
  if (device.transport !== 'ble') {
    return (
      <Screen key="bluetoothRequired" toolbar={toolbar}>
        <BluetoothRequired deviceId={deviceId} />
      </Screen>
    );
  }
  if (join.phase === 'sending' || join.phase === 'joining') {
    const stopButton = (
      <Button
        fill
        variant="outlined"
        label={t('progress.stop')}
        disabled={join.phase === 'sending'}
        onPress={resetJoin}
      />
    );
    return (
      <Screen key="progress" toolbar={toolbar} footer={stopButton}>
        <ConnectionBanner deviceId={deviceId} />
        <JoinProgress join={join} />
      </Screen>
    );
  }
  if (isFormOpen) {
    const sendButton = <SendButton form={form} disabled={!isConnected} />;
    return (
      <Screen key="form" stickyFooter toolbar={toolbar} footer={sendButton}>
        <JoinProblemBanner join={join} />
        <ConnectionBanner deviceId={deviceId} />
        <WifiForm form={form} onChangeNetwork={() => setIsFormOpen(false)} />
      </Screen>
    );
  }
  return (
    <Screen key="networks" toolbar={toolbar}>
      <ConnectionBanner deviceId={deviceId} />
      <NetworkList
        deviceId={deviceId}
        isConnected={isConnected}
        onSelect={({ ssid, security }) => openForm({ ssid, security, isHidden: false })}
        onSelectCurrent={adoptJoin}
        onSelectHidden={openHiddenForm}
      />
    </Screen>
  );
}
