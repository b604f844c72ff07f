import { useTranslation } from 'react-i18next';
import {
  findExceptionMode,
  isChanged,
  listExceptionEntries,
  listSlotEntries,
} from '@domain/scheduleChanges';
import { filterByWeekday } from '@domain/scheduleContent';
import { useDialogs } from '@hooks/useDialogs';
import { useScheduleText } from './useScheduleText';

/**
 * Returns `askConflictChoice(channel)`, which lists every day on which the draft and the controller
 * differ, and resolves to 'draft', 'controller' or null.
 */
export function useConflictDialog() {
  const { t } = useTranslation('schedule');
  const { askQuestion } = useDialogs();
  const { describeChannel, describeDate, describeSlots, describeWeekday } = useScheduleText();

  function listDifferences(channel) {
    const createItem = (title, describeContent) => ({
      title,
      description: [
        t('conflict.controllerValue', { value: describeContent(channel) }),
        t('conflict.draftValue', { value: describeContent(channel.draft) }),
      ].join('\n'),
    });
    const changedSlots = listSlotEntries(channel).filter(isChanged);
    const weekdayItems = [...new Set(changedSlots.map(({ weekday }) => weekday))].map((weekday) =>
      createItem(describeWeekday(weekday), ({ slots }) =>
        describeSlots(filterByWeekday(slots, weekday)),
      ),
    );
    const exceptionItems = listExceptionEntries(channel)
      .filter(isChanged)
      .map(({ date }) =>
        createItem(describeDate(date), (content) =>
          t(`modes.${findExceptionMode(content, date) ?? 'none'}`),
        ),
      );
    return [...weekdayItems, ...exceptionItems];
  }

  return function askConflictChoice(channel) {
    return askQuestion({
      icon: 'swap-horizontal',
      tone: 'warning',
      title: t('conflict.title', { name: describeChannel(channel) }),
      message: t('conflict.message'),
      items: listDifferences(channel),
      actions: [
        { value: 'draft', label: t('conflict.writeDraft'), variant: 'outlined' },
        { value: 'controller', label: t('conflict.keepController'), variant: 'outlined' },
        { value: null, label: t('common:cancel'), variant: 'text' },
      ],
    });
  };
}
