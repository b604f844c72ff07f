import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { FormField } from '@components/molecules/FormField';

export function ReportFields({ reportForm: { getFieldProps }, format }) {
  const { t } = useTranslation('report');
  return (
    <Card gap="md">
      <FormField {...getFieldProps('site')} label={t('fields.site')} autoCapitalize="words" />
      <FormField
        {...getFieldProps('initials')}
        type="verbatim"
        autoCapitalize="characters"
        label={t('fields.initials')}
      />
      <FormField
        {...getFieldProps('notes')}
        multiline
        label={t('fields.notes')}
        hint={format === 'csv' ? t('fields.csvHint') : undefined}
      />
    </Card>
  );
}
