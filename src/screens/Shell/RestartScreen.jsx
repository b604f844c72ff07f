import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';

/** `cause` is crash or startup. */
export function RestartScreen({ cause, onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen toolbar={<Toolbar title={t('appName')} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t(`restart.${cause}Title`)}
        message={t(`restart.${cause}Message`)}
        actions={[{ label: t('restart.action'), icon: 'restart', onPress: onRestart }]}
      />
    </Screen>
  );
}
