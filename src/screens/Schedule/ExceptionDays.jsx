import { useTranslation } from 'react-i18next';
import { Badge } from '@components/atoms/Badge';
import { isKept } from '@domain/scheduleChanges';
import { MAX_EXCEPTION_COUNT } from '@domain/scheduleContent';
import { EntryRow } from './EntryRow';
import { EntrySection } from './EntrySection';
import { useScheduleText } from './useScheduleText';

const MODE_TONES = { off: 'neutral', on: 'success' };

/** The exception `entries`. `onOpen` receives the exception to edit, or null for new ones. */
export function ExceptionDays({ entries, today, canEdit, onOpen, onRestore }) {
  const { t } = useTranslation('schedule');
  const { describeDate } = useScheduleText();
  const isFull = entries.filter(isKept).length >= MAX_EXCEPTION_COUNT;

  return (
    <EntrySection
      title={t('exception.section')}
      addAction={{ label: t('exception.add'), disabled: !canEdit, onPress: () => onOpen(null) }}
      emptyMessage={t('exception.empty')}
      limitMessage={isFull && t('errors.exceptionLimit', { limit: MAX_EXCEPTION_COUNT })}
    >
      {entries.map((entry) => (
        <EntryRow
          key={entry.date}
          title={describeDate(entry.date)}
          description={today && entry.date < today ? t('exception.past') : null}
          badge={
            <Badge icon="power" tone={MODE_TONES[entry.mode]} label={t(`modes.${entry.mode}`)} />
          }
          status={entry.status}
          canEdit={canEdit}
          onOpen={() => onOpen(entry)}
          onRestore={() => onRestore(entry)}
        />
      ))}
    </EntrySection>
  );
}
