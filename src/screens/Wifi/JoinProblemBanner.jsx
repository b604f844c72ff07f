import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { describeError } from '@i18n/describeError';
import { hasUnknownOutcome } from '@screens/Session/useWriteFailureDialog';

/** Says why the last join did not succeed; renders nothing when there was none. */
export function JoinProblemBanner({ join: { phase, error, reason, ssid } }) {
  const { t } = useTranslation('wifi');
  const describeProblem = (key) => ({
    title: t(`problems.${key}.title`),
    message: t(`problems.${key}.message`, { ssid }),
  });

  function getBannerProps() {
    if (phase === 'failed') return describeProblem(reason);
    if (phase === 'unknown') return { tone: 'warning', ...describeProblem('unknown') };
    if (hasUnknownOutcome(error)) return describeProblem('unconfirmed');
    return { title: t('problems.notSent'), message: describeError(t, error) };
  }

  if (phase === 'idle') return null;
  return <Banner tone="error" icon="alert-circle-outline" {...getBannerProps()} />;
}
