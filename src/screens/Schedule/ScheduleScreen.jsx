import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { findChannel } from '@domain/scheduleDraft';
import { useSchedule } from '@hooks/useSchedule';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { SessionToolbar } from '@screens/Session/SessionToolbar';
import { ChannelEditor } from './ChannelEditor';
import { DraftButtons } from './DraftButtons';
import { ScheduleHeader } from './ScheduleHeader';
import { useDraftCommands } from './useDraftCommands';

function ScheduleEmptyState({ channels, isOnline }) {
  const { t } = useTranslation('schedule');
  if (channels === undefined || (channels === null && isOnline)) {
    return <EmptyState busy title={t('reading')} />;
  }
  const state = channels === null ? 'unread' : 'noChannels';
  return (
    <EmptyState
      icon="calendar-clock"
      tone="neutral"
      title={t(`empty.${state}.title`)}
      message={t(`empty.${state}.message`)}
    />
  );
}

export function ScheduleScreen({ route }) {
  const { deviceId } = route.params;
  const { channels, clock, isOnline, isCurrent } = useSchedule(deviceId);
  const [channelNumber, setChannelNumber] = useState(null);
  const channel = findChannel(channels, channelNumber) ?? channels?.[0];
  const { editDraft, discardDraft, writeDraft, isWriting } = useDraftCommands(deviceId, channel);

  const footer = channel?.draft ? (
    <DraftButtons
      channel={channel}
      canWrite={isCurrent}
      isWriting={isWriting}
      onDiscard={discardDraft}
      onWrite={writeDraft}
    />
  ) : null;

  return (
    <Screen toolbar={<SessionToolbar deviceId={deviceId} />} footer={footer}>
      <ConnectionBanner deviceId={deviceId} requiresIp />
      {channel ? (
        <>
          <ScheduleHeader
            channels={channels}
            channel={channel}
            clock={clock}
            isOnline={isOnline}
            onSelectChannel={setChannelNumber}
          />
          <ChannelEditor
            channel={channel}
            today={clock?.today}
            canEdit={isCurrent && !isWriting && !channel.isRemoved}
            onEdit={editDraft}
          />
        </>
      ) : (
        <ScheduleEmptyState channels={channels} isOnline={isOnline} />
      )}
    </Screen>
  );
}
