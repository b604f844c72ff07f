import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { DialogContext } from '@context/DialogContext';
import { describeError } from '@i18n/describeError';

export function useDialogs() {
  const { t } = useTranslation();
  const queue = useContext(DialogContext);

  return useMemo(() => {
    /**
     * Shows a sheet with `icon`, `tone`, `title` and `message`, then `items` (ListRow props) and
     * `actions` (Button props). Resolves to the `value` of the pressed item or action, or null.
     */
    const { askQuestion } = queue;

    /** Resolves to true when the user presses `confirmLabel`. */
    async function askConfirmation({ confirmLabel, variant = 'primary', ...content }) {
      const actions = [
        { value: true, label: confirmLabel, variant },
        { value: false, label: t('cancel'), variant: 'outlined' },
      ];
      return (await askQuestion({ ...content, actions })) === true;
    }

    function showError(title, error) {
      const actions = [{ value: null, label: t('close'), variant: 'outlined' }];
      return askQuestion({
        icon: 'alert-circle-outline',
        tone: 'error',
        title,
        message: describeError(t, error),
        actions,
      });
    }

    /** Awaits `promise`. Resolves to true on success; shows the error and gives false otherwise. */
    async function reportFailure(title, promise) {
      try {
        await promise;
        return true;
      } catch (error) {
        showError(title, error);
        return false;
      }
    }

    function showToast(message) {
      Toast.show({ type: 'success', text1: message });
    }

    return { askQuestion, askConfirmation, showError, reportFailure, showToast };
  }, [queue, t]);
}
