import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addSlots, removeSlot, splitAtMidnight, suggestSlot } from '@domain/scheduleContent';
import { useDialogs } from '@hooks/useDialogs';
import { EditSheet } from './EditSheet';
import { PeriodPicker } from './PeriodPicker';
import { useScheduleText } from './useScheduleText';

/** Edits `slot`, or adds a slot to `weekday` when `slot` is null. */
export function SlotSheet({ editor, weekday, slot, onClose }) {
  const { t } = useTranslation('schedule');
  const { askConfirmation } = useDialogs();
  const { describeSlot, describeWeekday } = useScheduleText();
  const [period, setPeriod] = useState(slot ?? suggestSlot(editor.content, weekday));
  const deleteEdit = slot && ((content) => removeSlot(content, slot));

  function askToSplit(slots) {
    return askConfirmation({
      icon: 'weather-night',
      title: t('overnight.title'),
      message: t('overnight.message', { slot: describeSlot(period) }),
      items: slots.map((part) => ({
        title: describeWeekday(part.weekday),
        description: describeSlot(part),
      })),
      confirmLabel: t('overnight.confirm'),
    });
  }

  async function getEdit() {
    const slots = splitAtMidnight(period);
    if (slots.length > 1 && !(await askToSplit(slots))) return null;
    return (content) => addSlots(slot ? deleteEdit(content) : content, slots);
  }

  return (
    <EditSheet
      editor={editor}
      title={t(slot ? 'slot.editTitle' : 'slot.addTitle', { day: describeWeekday(weekday) })}
      submitLabel={t(slot ? 'apply' : 'add')}
      getEdit={getEdit}
      deleteEdit={deleteEdit}
      onClose={onClose}
    >
      <PeriodPicker period={period} onChange={setPeriod} />
    </EditSheet>
  );
}
