import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { ListGroup } from '@components/molecules/ListGroup';
import { copyDay, filterByWeekday } from '@domain/scheduleContent';
import { WEEKDAYS } from '@domain/scheduleTime';
import { EditSheet } from './EditSheet';
import { toggleItem } from './toggleItem';
import { useScheduleText } from './useScheduleText';

export function CopyDaySheet({ editor, weekday, onClose }) {
  const { t } = useTranslation('schedule');
  const { describeSlots, describeWeekday } = useScheduleText();
  const [targetWeekdays, setTargetWeekdays] = useState([]);
  const describeDay = (day) => describeSlots(filterByWeekday(editor.content.slots, day));

  return (
    <EditSheet
      editor={editor}
      title={t('copy.title', { day: describeWeekday(weekday) })}
      message={[t('copy.message'), describeDay(weekday)].join('\n')}
      submitLabel={t('copy.submit')}
      isIncomplete={targetWeekdays.length === 0}
      getEdit={() => (content) => copyDay(content, weekday, targetWeekdays)}
      onClose={onClose}
    >
      <ListGroup>
        {WEEKDAYS.filter((day) => day !== weekday).map((day) => (
          <ChoiceRow
            key={day}
            role="checkbox"
            title={describeWeekday(day)}
            description={describeDay(day)}
            checked={targetWeekdays.includes(day)}
            onPress={() => setTargetWeekdays((days) => toggleItem(days, day))}
          />
        ))}
      </ListGroup>
    </EditSheet>
  );
}
