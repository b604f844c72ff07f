import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRuntime } from '@context/RuntimeContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { saveReport, shareReport } from '@operations/reportArchive';
import { useReportReview } from './useReportReview';

/** Returns `[exportReport({ format, includesUntested }), isExporting]`. */
export function useReportExport(deviceId, { validateDetails, markExported }) {
  const { t } = useTranslation('report');
  const runtime = useRuntime();
  const { showError } = useDialogs();
  const reviewReport = useReportReview(deviceId);

  return useAsyncAction(async ({ format, includesUntested }) => {
    const details = await validateDetails();
    if (!details) return;
    Keyboard.dismiss();
    try {
      const report = await reviewReport({ details, format, includesUntested });
      if (!report) return;
      const record = await saveReport(runtime, report, format);
      markExported(record);
      await shareReport(runtime, record).catch((error) => showError(t('shareFailed'), error));
    } catch (error) {
      showError(t('exportFailed'), error);
    }
  });
}
