import { useTranslation } from 'react-i18next';
import { useDialogs } from '@hooks/useDialogs';

const UNKNOWN_OUTCOME_CODES = ['timeout', 'unreachable', 'invalidResponse'];

/** Without a valid response, the device may or may not have executed the write. */
export function hasUnknownOutcome(error) {
  return UNKNOWN_OUTCOME_CODES.includes(error.code);
}

/** Returns `showWriteFailure(error)`, which takes its texts from `writeFailure` in `namespace`. */
export function useWriteFailureDialog(namespace) {
  const { t } = useTranslation(namespace);
  const { askQuestion, showError } = useDialogs();

  return function showWriteFailure(error) {
    if (!hasUnknownOutcome(error)) {
      return showError(t('writeFailure.refusedTitle'), error);
    }
    return askQuestion({
      icon: 'help-circle-outline',
      tone: 'warning',
      title: t('writeFailure.unconfirmedTitle'),
      message: t('writeFailure.unconfirmedMessage'),
      actions: [{ value: null, label: t('common:close'), variant: 'outlined' }],
    });
  };
}
