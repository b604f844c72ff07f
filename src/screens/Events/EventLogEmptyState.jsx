import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';

/** Reports "nothing active" only from an up-to-date log, never from a stored one. */
export function EventLogEmptyState({ filter, hasBeenRead, isReading, isOnline, onShowAll }) {
  const { t } = useTranslation('events');
  if (isReading) return <EmptyState busy title={t('reading')} />;

  const isFiltered = filter !== 'all';
  const actions = isFiltered
    ? [{ label: t('empty.showAll'), variant: 'outlined', onPress: onShowAll }]
    : [];
  if (!isOnline) {
    const state = hasBeenRead ? 'stored' : 'unread';
    return (
      <EmptyState
        icon="bell-off-outline"
        tone="neutral"
        title={t(`empty.${state}.title`)}
        message={t(`empty.${state}.message`)}
        actions={actions}
      />
    );
  }
  return (
    <EmptyState
      icon={isFiltered ? 'bell-check-outline' : 'bell-outline'}
      tone={isFiltered ? 'success' : 'primary'}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
      actions={actions}
    />
  );
}
