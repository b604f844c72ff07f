import { useTranslation } from 'react-i18next';
import { Badge } from '@components/atoms/Badge';
import { getRemainingMinutes } from '@domain/forces';
import { useNow } from '@hooks/useNow';

export const FORCE_CLOCK_INTERVAL_MS = 5000;

/** `valueText` replaces the remaining time. */
export function ForceBadge({ force, valueText }) {
  const { t } = useTranslation('forcing');
  const now = useNow(FORCE_CLOCK_INTERVAL_MS);

  function getLabel() {
    if (force.state === 'unknown') return t('badge.unknown');
    if (force.state === 'pending') return t(`badge.${force.unsettledWrite}Pending`);
    if (!force.isOwn) return t('badge.foreign');
    if (valueText) return t('badge.value', { value: valueText });
    return force.expiresAt === null
      ? t('badge.untimed')
      : t('badge.timed', { minutes: getRemainingMinutes(force, now) });
  }

  return <Badge tone="warning" icon="hand-back-right" label={getLabel()} />;
}
