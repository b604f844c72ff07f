import { useTranslation } from 'react-i18next';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useNow } from '@hooks/useNow';
import { capitalizeText } from '@i18n/capitalizeText';
import { useFormatter } from '@i18n/useFormatter';

const REFRESH_INTERVAL_MS = 60_000;
const LABEL_KEYS_BY_AGE_IN_DAYS = ['today', 'yesterday'];

export function EventDayHeader({ timestamp }) {
  const { t } = useTranslation('events');
  const { formatDate } = useFormatter();
  const now = useNow(REFRESH_INTERVAL_MS);
  const labelKey = LABEL_KEYS_BY_AGE_IN_DAYS[differenceInCalendarDays(now, timestamp)];
  const title = labelKey ? t(labelKey) : capitalizeText(formatDate(timestamp, 'PPPP'));
  return <SectionHeader title={title} />;
}
