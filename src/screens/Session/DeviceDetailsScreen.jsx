import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@components/atoms/Spinner';
import { DetailRow } from '@components/molecules/DetailRow';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { formatAddress, getDeviceIcon, TRANSPORT_ICONS } from '@domain/devices';
import { useSessionState } from '@hooks/useDeviceSession';
import { useDevice } from '@hooks/useDevices';
import { useTransportSwitch } from '@hooks/useTransportSwitch';
import { findModel } from '@manufacturer/models';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { SessionBadge } from './SessionBadge';

export function DeviceDetailsScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation('connection');
  const device = useDevice(deviceId);
  const state = useSessionState(deviceId, (session) => session.state);
  const [switchTo, isSwitching] = useTransportSwitch(deviceId);
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);
  const { serviceUuid, transports, capabilities } = findModel(device.model);
  const otherTransport = transports.find((transport) => transport !== device.transport);
  const translateAll = (group, keys) => keys.map((key) => t(`${group}.${key}`)).join(', ');

  return (
    <Screen
      toolbar={
        <Toolbar title={t('details.title')} subtitle={device.name} onBack={navigation.goBack} />
      }
    >
      <ListGroup>
        <ListRow
          icon={getDeviceIcon(device)}
          title={device.model}
          badge={<SessionBadge state={state} />}
          description={t('details.productPage')}
          onPress={() => navigation.navigate('Product', { code: device.model })}
        />
        <DetailRow label={t('details.serial')} value={device.serial} />
        <DetailRow label={t('details.firmware')} value={device.firmware} />
        <DetailRow label={t('details.service')} value={t(`kinds.${device.kind}`)} />
        <DetailRow label={t('details.serviceUuid')} value={serviceUuid} />
        <DetailRow label={t('details.transports')} value={translateAll('transports', transports)} />
        <DetailRow
          label={t('details.capabilities')}
          value={translateAll('capabilities', capabilities)}
        />
      </ListGroup>

      <SectionHeader title={t('details.connection')} />
      <ListGroup>
        {otherTransport ? (
          <ListRow
            icon={TRANSPORT_ICONS[otherTransport]}
            title={t(`switchTo.${otherTransport}`)}
            description={t('details.inUse', { transport: t(`transports.${device.transport}`) })}
            right={isSwitching ? <Spinner /> : undefined}
            onPress={() => switchTo(otherTransport)}
          />
        ) : null}
        {transports.includes('ip') ? (
          <ListRow
            icon="ip-network-outline"
            title={t('editAddress')}
            description={device.ip ? formatAddress(device) : t('details.notSet')}
            onPress={() => navigation.navigate('DeviceAddress', { deviceId })}
          />
        ) : null}
        <ListRow
          icon="lock-outline"
          title={t('password.title')}
          description={t(device.passwordSet ? 'password.stored' : 'password.notStored')}
          onPress={() => setIsPasswordSheetOpen(true)}
        />
      </ListGroup>
      {isPasswordSheetOpen ? (
        <ChangePasswordSheet device={device} onClose={() => setIsPasswordSheetOpen(false)} />
      ) : null}
    </Screen>
  );
}
