import { useTranslation } from 'react-i18next';
import { useDialogs } from '@hooks/useDialogs';
import { describeError } from '@i18n/describeError';

/** Returns `showReportError(title, error)`, which also knows the error codes of report files. */
export function useReportError() {
  const { t } = useTranslation('report');
  const { ask } = useDialogs();

  return function showReportError(title, error) {
    ask({
      icon: 'alert-circle-outline',
      tone: 'error',
      title,
      message: t(`errors.${error.code}`, { defaultValue: describeError(t, error) }),
      actions: [{ value: null, label: t('common:close'), variant: 'outlined' }],
    });
  };
}
