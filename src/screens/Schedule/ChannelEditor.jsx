import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getISODay } from 'date-fns/getISODay';
import { listExceptionEntries, listSlotEntries } from '@domain/scheduleChanges';
import { filterByWeekday } from '@domain/scheduleContent';
import { getEditedContent } from '@domain/scheduleDraft';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { DaySlots } from './DaySlots';
import { ExceptionDays } from './ExceptionDays';
import { useScheduleText } from './useScheduleText';
import { WeekView } from './WeekView';

/** Holds the selected weekday, so that selecting one does not render the exception days again. */
function WeekEditor({ channel, editor }) {
  const [weekday, setWeekday] = useState(() => getISODay(Date.now()));
  const entries = listSlotEntries(channel);
  return (
    <>
      <WeekView entries={entries} selectedWeekday={weekday} onSelect={setWeekday} />
      <DaySlots
        key={channel.channel}
        editor={editor}
        weekday={weekday}
        entries={filterByWeekday(entries, weekday)}
      />
    </>
  );
}

/**
 * `onEdit(editContent)` stores an edit in the draft. `today` is unknown before a read. The parts
 * that open a sheet are keyed by channel, so that an open edit never goes to another channel.
 */
export function ChannelEditor({ channel, today, canEdit, onEdit }) {
  const { t } = useTranslation();
  const { askQuestion } = useDialogs();
  const { describeEditError } = useScheduleText();

  const [restoreEntry] = useAsyncAction((editContent) =>
    onEdit(editContent).catch((error) =>
      askQuestion({
        icon: 'alert-circle-outline',
        tone: 'error',
        title: t('saveFailed'),
        message: describeEditError(error),
        actions: [{ value: null, label: t('close'), variant: 'outlined' }],
      }),
    ),
  );
  const editor = { content: getEditedContent(channel), canEdit, onEdit, onRestore: restoreEntry };

  return (
    <>
      <WeekEditor channel={channel} editor={editor} />
      <ExceptionDays
        key={channel.channel}
        editor={editor}
        entries={listExceptionEntries(channel)}
        today={today}
      />
    </>
  );
}
