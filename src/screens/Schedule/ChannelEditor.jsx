import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listExceptionEntries, listSlotEntries } from '@domain/scheduleChanges';
import { addSlots, filterByWeekday, setExceptions } from '@domain/scheduleContent';
import { getEditedContent } from '@domain/scheduleDraft';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { CopyDaySheet } from './CopyDaySheet';
import { DaySlots } from './DaySlots';
import { ExceptionDays } from './ExceptionDays';
import { ExceptionSheet } from './ExceptionSheet';
import { SlotSheet } from './SlotSheet';
import { useScheduleText } from './useScheduleText';
import { WeekView } from './WeekView';

/** `onEdit(editContent)` stores an edit in the draft. `today` is unknown before a read. */
export function ChannelEditor({ channel, weekday, today, canEdit, onSelectWeekday, onEdit }) {
  const { t } = useTranslation();
  const { ask } = useDialogs();
  const { describeEditError } = useScheduleText();
  const [sheet, setSheet] = useState(null);
  const slotEntries = listSlotEntries(channel);
  const editor = {
    content: getEditedContent(channel),
    canEdit,
    onEdit,
    onClose: () => setSheet(null),
  };

  const [restoreEntry] = useAsyncAction((editContent) =>
    onEdit(editContent).catch((error) =>
      ask({
        icon: 'alert-circle-outline',
        tone: 'error',
        title: t('saveFailed'),
        message: describeEditError(error),
        actions: [{ value: null, label: t('close'), variant: 'outlined' }],
      }),
    ),
  );

  return (
    <>
      <WeekView entries={slotEntries} selectedWeekday={weekday} onSelect={onSelectWeekday} />
      <DaySlots
        weekday={weekday}
        entries={filterByWeekday(slotEntries, weekday)}
        canEdit={canEdit}
        onOpen={(slot) => setSheet({ type: 'slot', slot })}
        onRestore={(slot) => restoreEntry((content) => addSlots(content, [slot]))}
        onCopy={() => setSheet({ type: 'copy' })}
      />
      <ExceptionDays
        entries={listExceptionEntries(channel)}
        today={today}
        canEdit={canEdit}
        onOpen={(exception) => setSheet({ type: 'exception', exception })}
        onRestore={({ date, mode }) =>
          restoreEntry((content) => setExceptions(content, [date], mode))
        }
      />
      {sheet?.type === 'slot' ? (
        <SlotSheet editor={editor} weekday={weekday} slot={sheet.slot} />
      ) : null}
      {sheet?.type === 'copy' ? <CopyDaySheet editor={editor} weekday={weekday} /> : null}
      {sheet?.type === 'exception' ? (
        <ExceptionSheet editor={editor} today={today} exception={sheet.exception} />
      ) : null}
    </>
  );
}
