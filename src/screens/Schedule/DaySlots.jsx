import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { isKept } from '@domain/scheduleChanges';
import { MAX_SLOTS_PER_DAY } from '@domain/scheduleContent';
import { EntryRow } from './EntryRow';
import { EntrySection } from './EntrySection';
import { useScheduleText } from './useScheduleText';

/** The slot `entries` of `weekday`. `onOpen` receives the slot to edit, or null for a new one. */
export function DaySlots({ weekday, entries, canEdit, onOpen, onRestore, onCopy }) {
  const { t } = useTranslation('schedule');
  const { describeSlot, describeSlots, describeWeekday } = useScheduleText();
  const day = describeWeekday(weekday);
  const isFull = entries.filter(isKept).length >= MAX_SLOTS_PER_DAY;

  return (
    <>
      <EntrySection
        title={day}
        addAction={{ label: t('slot.add'), disabled: !canEdit, onPress: () => onOpen(null) }}
        emptyMessage={t('slot.empty')}
        limitMessage={isFull && t('errors.slotLimit', { day, limit: MAX_SLOTS_PER_DAY })}
      >
        {entries.map((entry) => (
          <EntryRow
            key={entry.start}
            title={describeSlot(entry)}
            description={
              entry.replacedSlots.length > 0 &&
              t('slot.replaces', { slots: describeSlots(entry.replacedSlots) })
            }
            status={entry.status}
            canEdit={canEdit}
            onOpen={() => onOpen(entry)}
            onRestore={() => onRestore(entry)}
          />
        ))}
      </EntrySection>
      <Button
        variant="outlined"
        icon="content-copy"
        label={t('copy.action')}
        disabled={!canEdit}
        onPress={onCopy}
      />
    </>
  );
}
