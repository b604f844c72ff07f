import { useTranslation } from 'react-i18next';
import { useFormatter } from '@i18n/useFormatter';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function useDocumentText() {
  const { t } = useTranslation('documents');
  const { formatNumber } = useFormatter();

  function formatSize(sizeBytes) {
    const kilobytes = Math.max(1, Math.round(sizeBytes / BYTES_PER_KILOBYTE));
    const megabytes = Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1));
    return kilobytes < 1000
      ? t('size.kilobytes', { value: formatNumber(kilobytes) })
      : t('size.megabytes', { value: formatNumber(megabytes) });
  }

  function describeDocument({ lang, sizeBytes }) {
    return `${t(`languages.${lang}`)} · ${formatSize(sizeBytes)}`;
  }

  return { formatSize, describeDocument };
}
