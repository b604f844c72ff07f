import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@components/molecules/Banner';
import { useRuntime } from '@context/RuntimeContext';

/** Reports unreadable records and failed background writes. */
export function StorageProblemBanner({ style }) {
  const { t } = useTranslation('devices');
  const { problemStore, devices } = useRuntime().repositories;
  const problems = Object.values(useStore(problemStore));
  if (problems.length === 0) return null;

  function describeProblem({ type, recordType, id }) {
    const record = [t(`storage.records.${recordType}`), devices.getRecord(id)?.name]
      .filter(Boolean)
      .join(', ');
    return t(`storage.${type}`, { record });
  }

  return (
    <Banner
      style={style}
      tone="error"
      icon="database-alert-outline"
      title={t('storage.title')}
      message={[...new Set(problems.map(describeProblem))].join('\n')}
      actions={[{ label: t('common:dismiss'), onPress: () => problemStore.setState({}, true) }]}
    />
  );
}
