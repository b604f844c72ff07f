import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

/**
 * Asks before the screen closes while `hasUnsavedInput`. Call the returned function before
 * leaving after a successful save.
 */
export function useDiscardPrompt(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await askConfirmation({
        icon: 'pencil-off-outline',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        variant: 'danger',
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
