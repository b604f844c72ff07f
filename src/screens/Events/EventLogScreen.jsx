import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { Stack } from '@components/atoms/Stack';
import { Banner } from '@components/molecules/Banner';
import { Screen } from '@components/organisms/Screen';
import { EMPTY_EVENT_LOG, filterEvents, getRemoteId } from '@domain/eventLog';
import { useEventLog } from '@hooks/useEventLog';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { SessionToolbar } from '@screens/Session/SessionToolbar';
import { StoredDataNote } from '@screens/Session/StoredDataNote';
import { EventCard } from './EventCard';
import { EventDayHeader } from './EventDayHeader';
import { EventLogEmptyState } from './EventLogEmptyState';
import { useStyles } from './EventLogScreen.styles';
import { InitialsSheet } from './InitialsSheet';
import { useAcknowledgment } from './useAcknowledgment';

export function EventLogScreen({ route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { log: loadedLog, isOnline, isUpToDate } = useEventLog(deviceId);
  const acknowledgment = useAcknowledgment(deviceId);
  const [filter, setFilter] = useState('all');

  const log = loadedLog ?? EMPTY_EVENT_LOG;
  const eventsByFilter = useMemo(() => filterEvents(log), [log]);
  const events = eventsByFilter[filter];
  const filterOptions = Object.entries(eventsByFilter).map(([value, { length }]) => ({
    value,
    label: t(`filters.${value}`, { total: length }),
  }));
  const isReading = !loadedLog || (isOnline && !isUpToDate);

  function renderEvent({ item: event, index }) {
    const startsDay = index === 0 || !isSameDay(event.occurredAt, events[index - 1].occurredAt);
    return (
      <Stack gap="sm">
        {startsDay ? <EventDayHeader timestamp={event.occurredAt} /> : null}
        <EventCard
          event={event}
          currentLogId={log.logId}
          isPending={acknowledgment.pendingRemoteId === getRemoteId(event)}
          canAcknowledge={isOnline}
          onAcknowledge={() => acknowledgment.requestAcknowledgment(event)}
        />
      </Stack>
    );
  }

  const header = (
    <Stack gap="md">
      <ConnectionBanner deviceId={deviceId} requiresIp />
      {log.events.length > 0 ? (
        <SegmentedToggle
          label={t('filterLabel')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      ) : null}
      {events.length > 0 && isReading ? <Banner busy message={t('reading')} /> : null}
      {events.length > 0 && !isOnline ? <StoredDataNote message={t('stale')} /> : null}
      {log.hasDroppedEvents ? (
        <StoredDataNote icon="information-outline" message={t('truncated')} />
      ) : null}
    </Stack>
  );

  return (
    <Screen scrollable={false} toolbar={<SessionToolbar deviceId={deviceId} />}>
      <FlatList
        data={events}
        keyExtractor={getRemoteId}
        renderItem={renderEvent}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EventLogEmptyState
            filter={filter}
            hasBeenRead={log.logId !== null}
            isReading={isReading}
            isOnline={isOnline}
            onShowAll={() => setFilter('all')}
          />
        }
      />
      {acknowledgment.isAskingInitials ? (
        <InitialsSheet
          onSubmit={acknowledgment.submitInitials}
          onCancel={acknowledgment.cancelInitials}
        />
      ) : null}
    </Screen>
  );
}
