import { useTranslation } from 'react-i18next';
import { SingleFieldForm } from '@components/organisms/SingleFieldForm';
import { Sheet } from '@components/organisms/Sheet';
import { passwordFormSchema } from '@domain/deviceSchemas';

export function PasswordSheet({ deviceName, onSubmit, onCancel }) {
  const { t } = useTranslation('connection');
  return (
    <Sheet
      icon="lock-outline"
      title={t('password.title')}
      message={t('password.message', { name: deviceName })}
      onDismiss={onCancel}
    >
      <SingleFieldForm
        name="password"
        type="password"
        label={t('password.label')}
        schema={passwordFormSchema}
        submitLabel={t('connect')}
        onSubmit={onSubmit}
        onCancel={onCancel}
      />
    </Sheet>
  );
}
