import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { removeExceptions, setExceptions } from '@domain/scheduleContent';
import { Calendar } from './Calendar';
import { EditSheet } from './EditSheet';
import { toggleItem } from './toggleItem';
import { useScheduleText } from './useScheduleText';

const MODES = ['off', 'on'];

/** Edits `exception`, or adds one or more exception days when it is null. */
export function ExceptionSheet({ editor, today, exception, onClose }) {
  const { t } = useTranslation('schedule');
  const { describeDate } = useScheduleText();
  const [dates, setDates] = useState(exception ? [exception.date] : []);
  const [mode, setMode] = useState(exception?.mode ?? 'off');
  const addLabel = dates.length > 0 ? t('exception.submit', { count: dates.length }) : t('add');

  return (
    <EditSheet
      editor={editor}
      title={exception ? describeDate(exception.date) : t('exception.addTitle')}
      message={exception ? t('exception.editMessage') : null}
      submitLabel={exception ? t('apply') : addLabel}
      isIncomplete={dates.length === 0}
      getEdit={() => (content) => setExceptions(content, dates, mode)}
      deleteEdit={exception && ((content) => removeExceptions(content, dates))}
      onClose={onClose}
    >
      <SegmentedToggle
        label={t('exception.mode')}
        options={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {exception ? null : (
        <Calendar
          minDate={today}
          selectedDates={dates}
          markedDates={editor.content.exceptions.map(({ date }) => date)}
          onToggle={(date) => setDates((selectedDates) => toggleItem(selectedDates, date))}
        />
      )}
    </EditSheet>
  );
}
