import { useEffect } from 'react';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { isForceOverridden } from '@domain/forces';
import {
  findByChannel,
  getOkBlocker,
  getPointName,
  getTerminalName,
  isOutput,
} from '@domain/points';
import { useDevice } from '@hooks/useDevices';
import { useDoubleTapGuard } from '@hooks/useDoubleTapGuard';
import { useForce, useLivePoint, useReading } from '@hooks/useLivePoints';
import { usePoints, usePointText } from '@hooks/usePoints';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { EndedForceBanner } from './EndedForceBanner';
import { ForceBanner } from './ForceBanner';
import { ForceCard } from './ForceCard';
import { LiveValueCard } from './LiveValueCard';
import { PointDetailFooter } from './PointDetailFooter';
import { PointSettingsCard } from './PointSettingsCard';
import { StatusToggle } from './StatusToggle';
import { usePointForm } from './usePointForm';

function PointDetail({ navigation, device, points, point }) {
  const { formatSignal } = usePointText();
  const reading = useReading(device.id, point.channel);
  const force = useForce(device.id, point.channel);
  const pointForm = usePointForm(device.id, point);
  const tapGuard = useDoubleTapGuard();
  useEffect(() => tapGuard.startBlocking(), [tapGuard]);
  const okBlocker = isForceOverridden(force, reading)
    ? 'forceOverridden'
    : getOkBlocker(point, reading);
  useLivePoint(device.id, point.channel);

  const subtitle = [point.label && getTerminalName(point), formatSignal(point), device.name]
    .filter(Boolean)
    .join(' · ');
  return (
    <Screen
      toolbar={
        <Toolbar title={getPointName(point)} subtitle={subtitle} onBack={navigation.goBack} />
      }
      footer={
        <PointDetailFooter
          deviceId={device.id}
          points={points}
          point={point}
          force={force}
          okBlocker={okBlocker}
          tapGuard={tapGuard}
          finishEditing={pointForm.finishEditing}
        />
      }
    >
      <ConnectionBanner deviceId={device.id} />
      <ForceBanner deviceId={device.id} shownChannel={point.channel} />
      <EndedForceBanner deviceId={device.id} points={points} />
      <LiveValueCard deviceId={device.id} point={point} reading={reading} />
      {isOutput(point) ? (
        <ForceCard
          device={device}
          point={point}
          reading={reading}
          force={force}
          pointForm={pointForm}
          onSheetClose={tapGuard.startBlocking}
        />
      ) : null}
      <StatusToggle deviceId={device.id} point={point} okBlocker={okBlocker} />
      <PointSettingsCard point={point} reading={reading} pointForm={pointForm} />
    </Screen>
  );
}

export function PointDetailScreen({ navigation, route }) {
  const { deviceId, channel } = route.params;
  const device = useDevice(deviceId);
  const points = usePoints(deviceId);
  const { useKeepAwake } = useRuntime().services;
  useKeepAwake();

  // The key gives each point a fresh form, trend and scroll position.
  return (
    <PointDetail
      key={channel}
      navigation={navigation}
      device={device}
      points={points}
      point={findByChannel(points, channel)}
    />
  );
}
