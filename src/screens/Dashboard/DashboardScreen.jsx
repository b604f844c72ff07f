import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { useSessionState } from '@hooks/useDeviceSession';
import { useSameNetworkProblem } from '@hooks/useSameNetworkProblem';
import { useDashboardRefresh, useWidgets } from '@hooks/useWidgets';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { SessionToolbar } from '@screens/Session/SessionToolbar';
import { WifiSetupBanner } from '@screens/Wifi/WifiSetupBanner';
import { DashboardIllustration } from './DashboardIllustration';
import { WidgetGrid } from './WidgetGrid';
import { WidgetOrderList } from './WidgetOrderList';

export function DashboardScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation('dashboard');
  const { widgets } = useWidgets(deviceId);
  const isConnected = useSessionState(deviceId, ({ state }) => state === 'connected');
  const networkProblem = useSameNetworkProblem(deviceId);
  const [isEditing, setIsEditing] = useState(false);
  const isFocused = useIsFocused();
  useDashboardRefresh(deviceId);
  // Back ends edit mode before it closes the controller.
  usePreventRemove(isEditing && isFocused, () => setIsEditing(false));

  const isLocked = !isConnected || networkProblem !== null;
  const hasWidgets = widgets?.length > 0;
  // Removing the last widget ends edit mode.
  if (isEditing && !hasWidgets) setIsEditing(false);

  const addAction = {
    icon: 'plus',
    label: t('addWidget'),
    disabled: isLocked,
    onPress: () => navigation.navigate('WidgetEditor', { deviceId }),
  };
  const editAction = {
    icon: 'pencil-outline',
    label: t('edit'),
    disabled: isLocked,
    onPress: () => setIsEditing(true),
  };
  const toolbar = (
    <SessionToolbar deviceId={deviceId} actions={hasWidgets && !isEditing ? [editAction] : []} />
  );

  if (isEditing) {
    return (
      <Screen
        scrollable={false}
        toolbar={toolbar}
        footer={
          <>
            <Button
              fill
              variant="outlined"
              {...addAction}
              label={t('add')}
              aria-label={addAction.label}
            />
            <Button fill icon="check" label={t('done')} onPress={() => setIsEditing(false)} />
          </>
        }
      >
        <WidgetOrderList
          deviceId={deviceId}
          disabled={isLocked}
          onEdit={(widget) => navigation.navigate('WidgetEditor', { deviceId, widget })}
        />
      </Screen>
    );
  }

  return (
    <Screen toolbar={toolbar}>
      <ConnectionBanner deviceId={deviceId} />
      {isConnected ? <WifiSetupBanner deviceId={deviceId} /> : null}
      {widgets === undefined ? <EmptyState busy title={t('common:loading')} /> : null}
      {widgets?.length === 0 ? (
        <EmptyState
          illustration={<DashboardIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          actions={[addAction]}
        />
      ) : null}
      {hasWidgets ? <WidgetGrid deviceId={deviceId} widgets={widgets} /> : null}
    </Screen>
  );
}
