import { useTranslation } from 'react-i18next';
import { Spinner } from '@components/atoms/Spinner';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { hasJoined } from '@domain/wifi';
import { useWifiScan } from '@hooks/useWifiSetup';
import { NetworkRow } from './NetworkRow';

export function NetworkList({ deviceId, isConnected, onSelect, onSelectCurrent, onSelectHidden }) {
  const { t } = useTranslation('wifi');
  const scan = useWifiScan(deviceId);

  function renderNetworks() {
    if (!scan && isConnected) return <ListRow left={<Spinner />} title={t('list.scanning')} />;
    if (!scan || scan.networks.length === 0) {
      const cause = scan ? 'empty' : 'disconnected';
      return (
        <ListRow
          icon="wifi-off"
          tone="neutral"
          title={t(`list.${cause}.title`)}
          description={t(`list.${cause}.message`)}
        />
      );
    }
    return scan.networks.map((network) => (
      <NetworkRow
        key={`${network.security}:${network.ssid}`}
        network={network}
        onPress={() => onSelect(network)}
      />
    ));
  }

  return (
    <>
      {scan && hasJoined(scan.status) ? (
        <>
          <SectionHeader title={t('list.current')} />
          <ListGroup>
            <ListRow
              icon="wifi-check"
              tone="success"
              title={scan.status.ssid}
              description={`${scan.status.ip}\n${t('continueOverIp')}`}
              onPress={() => onSelectCurrent(scan.status)}
            />
          </ListGroup>
        </>
      ) : null}
      <SectionHeader title={t('list.title')} />
      <ListGroup>{renderNetworks()}</ListGroup>
      <ListGroup>
        <ListRow
          icon="wifi-plus"
          title={t('list.hidden.title')}
          description={t('list.hidden.message')}
          onPress={onSelectHidden}
        />
      </ListGroup>
    </>
  );
}
