import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { FormField } from '@components/molecules/FormField';

export function ReportFields({ form, inputRefs, format }) {
  const { t } = useTranslation('report');
  return (
    <Card gap="md">
      <FormField
        ref={inputRefs.site}
        form={form}
        name="site"
        label={t('fields.site')}
        autoCapitalize="words"
      />
      <FormField
        ref={inputRefs.initials}
        form={form}
        name="initials"
        type="verbatim"
        autoCapitalize="characters"
        label={t('fields.initials')}
      />
      <FormField
        ref={inputRefs.notes}
        form={form}
        name="notes"
        multiline
        label={t('fields.notes')}
        hint={format === 'csv' ? t('fields.csvHint') : undefined}
      />
    </Card>
  );
}
