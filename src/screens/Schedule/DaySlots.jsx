import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { isKept } from '@domain/scheduleChanges';
import { addSlots, MAX_SLOTS_PER_DAY } from '@domain/scheduleContent';
import { CopyDaySheet } from './CopyDaySheet';
import { EntryRow } from './EntryRow';
import { EntrySection } from './EntrySection';
import { SlotSheet } from './SlotSheet';
import { useScheduleText } from './useScheduleText';

/** The slot `entries` of `weekday`, and the sheets that edit them. */
export function DaySlots({ editor, weekday, entries }) {
  const { t } = useTranslation('schedule');
  const { describeSlot, describeSlots, describeWeekday } = useScheduleText();
  const [sheet, setSheet] = useState(null);
  const { canEdit, onRestore } = editor;
  const day = describeWeekday(weekday);
  const isFull = entries.filter(isKept).length >= MAX_SLOTS_PER_DAY;
  const openSlot = (slot) => setSheet({ type: 'slot', slot });
  const sheetProps = { editor, weekday, onClose: () => setSheet(null) };

  return (
    <>
      <EntrySection
        title={day}
        addAction={{ label: t('slot.add'), disabled: !canEdit, onPress: () => openSlot(null) }}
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
            onOpen={() => openSlot(entry)}
            onRestore={() => onRestore((content) => addSlots(content, [entry]))}
          />
        ))}
      </EntrySection>
      <Button
        variant="outlined"
        icon="content-copy"
        label={t('copy.action')}
        disabled={!canEdit}
        onPress={() => setSheet({ type: 'copy' })}
      />
      {sheet?.type === 'slot' ? <SlotSheet slot={sheet.slot} {...sheetProps} /> : null}
      {sheet?.type === 'copy' ? <CopyDaySheet {...sheetProps} /> : null}
    </>
  );
}
