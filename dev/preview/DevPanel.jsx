import { useState } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { CAMERA_FAULTS } from '@dev/fakes/createFakeCamera';
import { SERVER_MODES } from '@dev/fakes/createFakeDownloader';
import { SAMPLE_LABELS } from '@dev/samples/sampleLabels';
import { DEVICE_MODES } from '@dev/simulator/createSimulatedDevice';
import { styles } from './Preview.styles';

const PHONE_SWITCHES = {
  isWifiOn: 'Wi-Fi',
  isBluetoothOn: 'Bluetooth',
  isAirplaneMode: 'Airplane mode',
  hasBluetoothPermission: 'Bluetooth permission',
  hasCameraPermission: 'Camera permission',
  isDiskFull: 'Disk full',
};

function PanelButton({ label, isActive, onPress }) {
  return (
    <Pressable
      role="button"
      aria-pressed={isActive}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Text style={styles.buttonText}>{label}</Text>
    </Pressable>
  );
}

function DeviceEntry({ device }) {
  const [mode, setMode] = useState(device.getMode);
  const { model, serial, bleId, ip, password, description } = device;
  const facts = [
    `${model} ${serial}`,
    bleId && 'Bluetooth',
    ip,
    password && `password: ${password}`,
  ];

  function selectMode(nextMode) {
    device.setMode(nextMode);
    setMode(nextMode);
  }

  return (
    <View style={styles.entry}>
      <Text selectable style={styles.name}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Text style={styles.note}>{description}</Text>
      <View style={styles.buttons}>
        {DEVICE_MODES.map((name) => (
          <PanelButton
            key={name}
            label={name}
            isActive={name === mode}
            onPress={() => selectMode(name)}
          />
        ))}
        <PanelButton label="reboot" onPress={device.reboot} />
      </View>
    </View>
  );
}

/** One button per value of `values`, which sets the property `name` of `store`. */
function StoreChoice({ title, store, name, values }) {
  const selectedValue = useStore(store, (state) => state[name]);
  return (
    <>
      <Text style={styles.heading}>{title}</Text>
      <View style={styles.buttons}>
        {values.map((value) => (
          <PanelButton
            key={value}
            label={value}
            isActive={value === selectedValue}
            onPress={() => store.setState({ [name]: value })}
          />
        ))}
      </View>
    </>
  );
}

function NoteList({ title, notes }) {
  return (
    <>
      <Text style={styles.heading}>{title}</Text>
      <Text selectable style={styles.note}>
        {notes.join('\n')}
      </Text>
    </>
  );
}

export function DevPanel({ environment }) {
  const { phone, site, cameraStore, documentationServer } = environment;
  const phoneState = useStore(phone);
  const isInBackground = phoneState.appState === 'background';

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <Text style={styles.heading}>App</Text>
      <View style={styles.buttons}>
        <PanelButton label="Load sample records" onPress={environment.loadSampleRecords} />
        <PanelButton label="Reset to a fresh install" onPress={environment.resetToFreshInstall} />
        <PanelButton label="Restart" onPress={environment.restartApp} />
        <PanelButton
          label="In the background"
          isActive={isInBackground}
          onPress={() => phone.setState({ appState: isInBackground ? 'active' : 'background' })}
        />
      </View>
      <Text style={styles.heading}>Phone</Text>
      <View style={styles.buttons}>
        {Object.entries(PHONE_SWITCHES).map(([name, label]) => (
          <PanelButton
            key={name}
            label={label}
            isActive={phoneState[name]}
            onPress={() => phone.setState({ [name]: !phoneState[name] })}
          />
        ))}
      </View>
      <StoreChoice
        title="Label in front of the camera"
        store={cameraStore}
        name="labelName"
        values={Object.keys(SAMPLE_LABELS)}
      />
      <StoreChoice title="Camera fault" store={cameraStore} name="fault" values={CAMERA_FAULTS} />
      <StoreChoice
        title="Documentation server"
        store={documentationServer.store}
        name="mode"
        values={SERVER_MODES}
      />
      <Text style={styles.heading}>Simulated devices</Text>
      {site.devices.map((device) => (
        <DeviceEntry key={device.serial} device={device} />
      ))}
      <NoteList
        title="Wi-Fi networks"
        notes={site.wifiNetworks.map(({ ssid, password }) => `“${ssid}”: ${password || 'open'}`)}
      />
      <NoteList
        title="Not Ferrule, or not supported"
        notes={site.impostors.map(({ ip, description }) => `${ip ?? 'Bluetooth'}: ${description}`)}
      />
    </ScrollView>
  );
}
