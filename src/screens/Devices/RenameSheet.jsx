import { useTranslation } from 'react-i18next';
import { Sheet } from '@components/organisms/Sheet';
import { SingleFieldForm } from '@components/organisms/SingleFieldForm';
import { useRuntime } from '@context/RuntimeContext';
import { renameFormSchema } from '@domain/deviceSchemas';

export function RenameSheet({ device, onClose }) {
  const { t } = useTranslation('devices');
  const { devices } = useRuntime().repositories;

  async function handleSubmit(name) {
    await devices.saveDevice(device.id, { name });
    onClose();
  }

  return (
    <Sheet icon="pencil-outline" title={t('rename.title')} onDismiss={onClose}>
      <SingleFieldForm
        name="name"
        selectTextOnFocus
        label={t('fields.name')}
        initialValue={device.name}
        schema={renameFormSchema}
        submitLabel={t('common:save')}
        onSubmit={handleSubmit}
        onCancel={onClose}
      />
    </Sheet>
  );
}
