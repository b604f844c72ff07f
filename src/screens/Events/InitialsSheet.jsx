import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Sheet } from '@components/organisms/Sheet';
import { SingleFieldForm } from '@components/organisms/SingleFieldForm';
import { initialsSchema } from '@domain/initials';

const formSchema = object({ initials: initialsSchema.required('common:validation.required') });

export function InitialsSheet({ onSubmit, onCancel }) {
  const { t } = useTranslation('events');
  return (
    <Sheet
      icon="account-edit-outline"
      title={t('initials.title')}
      message={t('initials.message')}
      onDismiss={onCancel}
    >
      <SingleFieldForm
        name="initials"
        type="verbatim"
        autoCapitalize="characters"
        label={t('initials.label')}
        schema={formSchema}
        submitLabel={t('acknowledge')}
        onSubmit={onSubmit}
        onCancel={onCancel}
      />
    </Sheet>
  );
}
