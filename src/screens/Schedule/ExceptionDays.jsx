import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/atoms/Badge';
import { isKept } from '@domain/scheduleChanges';
import { MAX_EXCEPTION_COUNT, setExceptions } from '@domain/scheduleContent';
import { EntryRow } from './EntryRow';
import { EntrySection } from './EntrySection';
import { ExceptionSheet } from './ExceptionSheet';
import { useScheduleText } from './useScheduleText';

const MODE_TONES = { off: 'neutral', on: 'success' };

/** The exception `entries`, and the sheet that edits them. */
export function ExceptionDays({ editor, entries, today }) {
  const { t } = useTranslation('schedule');
  const { describeDate } = useScheduleText();
  const [sheet, setSheet] = useState(null);
  const { canEdit, onRestore } = editor;
  const isFull = entries.filter(isKept).length >= MAX_EXCEPTION_COUNT;

  return (
    <>
      <EntrySection
        title={t('exception.section')}
        addAction={{
          label: t('exception.add'),
          disabled: !canEdit,
          onPress: () => setSheet({ exception: null }),
        }}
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
            onOpen={() => setSheet({ exception: entry })}
            onRestore={() =>
              onRestore((content) => setExceptions(content, [entry.date], entry.mode))
            }
          />
        ))}
      </EntrySection>
      {sheet ? (
        <ExceptionSheet
          editor={editor}
          today={today}
          exception={sheet.exception}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </>
  );
}
