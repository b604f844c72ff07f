import { useSaveDevice } from '@hooks/useSaveDevice';
import { PasswordSheet } from './PasswordSheet';

/** Stores a saved device's password once the device has accepted it. */
export function ChangePasswordSheet({ device, onClose }) {
  const { saveDevice } = useSaveDevice();
  const { transport, bleId, ip, port } = device;

  async function handleSubmit(password) {
    await saveDevice({
      endpoint: { transport, bleId, ip, port },
      password,
      expectedSerial: device.serial,
    });
    onClose();
  }

  return <PasswordSheet deviceName={device.name} onSubmit={handleSubmit} onCancel={onClose} />;
}
