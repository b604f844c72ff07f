import { useTranslation } from 'react-i18next';
import { Badge } from '@components/atoms/Badge';

export const SESSION_STATE_STYLES = {
  idle: { tone: 'neutral', icon: 'circle-outline', stripeColor: 'border' },
  connecting: { tone: 'primary', icon: 'sync', stripeColor: 'primary' },
  connected: { tone: 'success', icon: 'check-circle', stripeColor: 'success' },
  lost: { tone: 'error', icon: 'link-variant-off', stripeColor: 'error' },
  failed: { tone: 'error', icon: 'alert-circle', stripeColor: 'error' },
};

export function SessionBadge({ state }) {
  const { t } = useTranslation('connection');
  const { tone, icon } = SESSION_STATE_STYLES[state];
  return <Badge tone={tone} icon={icon} label={t(`states.${state}`)} />;
}
