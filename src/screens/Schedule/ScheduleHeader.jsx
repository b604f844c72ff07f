import { useTranslation } from 'react-i18next';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { Banner } from '@components/molecules/Banner';
import { hasConflict } from '@domain/scheduleDraft';
import { useFormatter } from '@i18n/useFormatter';
import { StoredDataNote } from '@screens/Session/StoredDataNote';
import { useScheduleText } from './useScheduleText';

function ClockWarning({ clock }) {
  const { t } = useTranslation('schedule');
  const { formatDateTime } = useFormatter();
  const { describeDate } = useScheduleText();
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('clock.title')}
      message={t('clock.message', {
        controller: `${describeDate(clock.controllerDate, 'PP')}, ${clock.controllerTime}`,
        phone: formatDateTime(clock.phoneTimestamp),
      })}
    />
  );
}

/** The channel selector and the notices about the selected `channel` and the others. */
export function ScheduleHeader({ channels, channel, clock, isOnline, onSelectChannel }) {
  const { t } = useTranslation('schedule');
  const { describeChannel } = useScheduleText();
  const otherDrafts = channels.filter((other) => other !== channel && other.draft);

  return (
    <>
      <SegmentedToggle
        label={t('channel')}
        options={channels.map((item) => ({ value: item.channel, label: describeChannel(item) }))}
        value={channel.channel}
        onChange={onSelectChannel}
      />
      {isOnline ? null : <StoredDataNote message={t('stale')} />}
      {isOnline && clock?.isMismatched ? <ClockWarning clock={clock} /> : null}
      {channel.isRemoved ? (
        <Banner
          tone="warning"
          icon="calendar-remove"
          title={t('removed.title')}
          message={t('removed.message')}
        />
      ) : null}
      {hasConflict(channel) && !channel.isRemoved ? (
        <Banner tone="warning" icon="swap-horizontal" message={t('conflict.notice')} />
      ) : null}
      {otherDrafts.length > 0 ? (
        <Banner
          icon="sync"
          message={t('otherDrafts', { names: otherDrafts.map(describeChannel).join(', ') })}
          actions={[{ label: t('show'), onPress: () => onSelectChannel(otherDrafts[0].channel) }]}
        />
      ) : null}
    </>
  );
}
