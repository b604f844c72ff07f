import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Sheet } from '@components/organisms/Sheet';
import { SingleFieldForm } from '@components/organisms/SingleFieldForm';
import { useRuntime } from '@context/RuntimeContext';
import { initialsSchema } from '@domain/initials';
import { useSettings } from '@hooks/useSettings';

const formSchema = object({ initials: initialsSchema });

export function InitialsSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const { repositories } = useRuntime();
  const settings = useSettings();

  async function handleSubmit(initials) {
    await repositories.settings.saveSettings({ initials });
    onClose();
  }

  return (
    <Sheet icon="account-hard-hat-outline" title={t('initials.title')} onDismiss={onClose}>
      <SingleFieldForm
        name="initials"
        type="verbatim"
        autoCapitalize="characters"
        selectTextOnFocus
        label={t('initials.label')}
        hint={t('initials.description')}
        initialValue={settings.initials}
        schema={formSchema}
        submitLabel={t('common:save')}
        onSubmit={handleSubmit}
        onCancel={onClose}
      />
    </Sheet>
  );
}
