import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { SheetInputContext } from './SheetInputContext';

/** Cancel and submit buttons of the Formik `form` in a Sheet. */
export function FormButtons({ form, submitLabel, onCancel }) {
  const { t } = useTranslation();
  const setHasInput = useContext(SheetInputContext);
  useEffect(() => setHasInput(form.dirty), [setHasInput, form.dirty]);
  return (
    <Row gap="md" align="stretch">
      <Button fill variant="outlined" label={t('cancel')} onPress={onCancel} />
      <Button fill label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
    </Row>
  );
}
