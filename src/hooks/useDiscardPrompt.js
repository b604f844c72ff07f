import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

/** Returns a function that asks whether to discard typed text, and resolves to the answer. */
export function useDiscardQuestion() {
  const { t } = useTranslation();
  const { askConfirmation } = useDialogs();
  return () =>
    askConfirmation({
      icon: 'pencil-off-outline',
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      variant: 'danger',
    });
}

/** While `isEnabled`, the screen closes only when `confirmLeaving()` resolves to true. */
export function useLeaveGuard(isEnabled, confirmLeaving) {
  const navigation = useNavigation();
  const isAskingRef = useRef(false);
  usePreventRemove(isEnabled, async ({ data }) => {
    if (isAskingRef.current) return;
    isAskingRef.current = true;
    const shouldLeave = await confirmLeaving();
    isAskingRef.current = false;
    if (shouldLeave) navigation.dispatch(data.action);
  });
}

/**
 * Asks before the screen closes while `hasUnsavedInput`. Call the returned function before
 * leaving after a successful save.
 */
export function useDiscardPrompt(hasUnsavedInput) {
  const askToDiscard = useDiscardQuestion();
  const isLeavingAllowed = useRef(false);
  useLeaveGuard(hasUnsavedInput, () => isLeavingAllowed.current || askToDiscard());

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
