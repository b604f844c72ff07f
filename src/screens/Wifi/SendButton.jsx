import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Stack } from '@components/atoms/Stack';
import { useAsyncAction } from '@hooks/useAsyncAction';

/** Also says why a press sent nothing, since the invalid field can be scrolled out of view. */
export function SendButton({ form, disabled }) {
  const { t } = useTranslation('wifi');
  const [submitForm] = useAsyncAction(form.submitForm);
  const hasShownError = Object.keys(form.errors).some((name) => form.touched[name]);
  return (
    <Stack fill gap="sm">
      {form.submitCount > 0 && hasShownError ? (
        <AppText variant="caption" color="error" align="center" aria-live="polite">
          {t('validation.summary')}
        </AppText>
      ) : null}
      <Button icon="send" label={t('send')} disabled={disabled} onPress={() => submitForm()} />
    </Stack>
  );
}
