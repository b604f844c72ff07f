import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { FormField } from '@components/molecules/FormField';

export function ReportFields({ form, inputRefs, format }) {
  const { t } = useTranslation('report');
  const { site: siteRef, initials: initialsRef, notes: notesRef } = inputRefs;
  return (
    <Card gap="md">
      <FormField
        ref={siteRef}
        form={form}
        name="site"
        label={t('fields.site')}
        autoCapitalize="words"
      />
      <FormField
        ref={initialsRef}
        form={form}
        name="initials"
        type="verbatim"
        autoCapitalize="characters"
        label={t('fields.initials')}
      />
      <FormField
        ref={notesRef}
        form={form}
        name="notes"
        multiline
        label={t('fields.notes')}
        hint={format === 'csv' ? t('fields.csvHint') : undefined}
      />
    </Card>
  );
}
