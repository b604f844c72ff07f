import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createReportText } from '@domain/report/reportText';
import { useFormatter } from '@i18n/useFormatter';

export function useReportText() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createReportText(t, formatter), [t, formatter]);
}
