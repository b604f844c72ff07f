import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { useSessionState } from '@hooks/useDeviceSession';
import { useReportText } from './useReportText';

function selectIsLive({ state, readings }) {
  return state === 'connected' && Object.values(readings).every(({ isStale }) => !isStale);
}

export function ReadingTimeRow({ deviceId, period }) {
  const { t } = useTranslation('report');
  const { formatReadingPeriod } = useReportText();
  const isLive = useSessionState(deviceId, selectIsLive);
  return (
    <ListRow
      icon={isLive ? 'pulse' : 'clock-outline'}
      tone={isLive ? 'success' : 'neutral'}
      title={t(isLive ? 'readings.live' : 'readings.last')}
      description={formatReadingPeriod(period)}
    />
  );
}
