import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Banner } from '@components/molecules/Banner';
import { FormField } from '@components/molecules/FormField';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { DEFAULT_PORT } from '@domain/devices';
import { addressFormSchema } from '@domain/deviceSchemas';
import { parseIpv4, parsePort } from '@domain/ipv4';
import { useDevice } from '@hooks/useDevices';
import { useDiscardPrompt } from '@hooks/useDiscardPrompt';
import { useSaveDevice } from '@hooks/useSaveDevice';
import { MODELS } from '@manufacturer/models';
import { getSessionRoute } from '@screens/Session/getSessionRoute';
import { ConnectionTestFailure } from './ConnectionTestFailure';

const IP_MODEL_NAMES = MODELS.filter(({ transports }) => transports.includes('ip')).map(
  ({ model }) => model,
);

/** Adds a device by IP or, with `deviceId`, edits the address and password of a saved one. */
export function DeviceAddressScreen({ navigation, route }) {
  const { t } = useTranslation('devices');
  const device = useDevice(route.params?.deviceId);
  const { saveDevice } = useSaveDevice();

  const form = useFormik({
    initialValues: {
      name: device?.name ?? '',
      ip: device?.ip ?? '',
      port: String(device?.port ?? DEFAULT_PORT),
      password: '',
    },
    validationSchema: addressFormSchema,
    onSubmit: testAndSave,
  });
  const allowLeaving = useDiscardPrompt(form.dirty);

  async function testAndSave({ name, ip, port, password }, { setStatus }) {
    Keyboard.dismiss();
    setStatus(undefined);
    const endpoint = { transport: 'ip', ip: parseIpv4(ip), port: parsePort(port) };
    const savedDevice = await saveDevice({
      endpoint,
      name: name.trim(),
      password,
      expectedSerial: device?.serial,
    }).catch(setStatus);
    if (!savedDevice) return;
    allowLeaving();
    if (device) navigation.goBack();
    else navigation.replace(...getSessionRoute(savedDevice));
  }

  return (
    <Screen
      stickyFooter
      toolbar={
        <Toolbar
          title={t(device ? 'connection:editAddress' : 'addByIp')}
          subtitle={device ? `${device.model} · ${device.serial}` : t('address.subtitle')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          fill
          icon="lan-connect"
          label={t(form.isSubmitting ? 'address.testing' : 'address.submit')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {form.status ? <ConnectionTestFailure error={form.status} kind={device?.kind} /> : null}
      <Card gap="md">
        <FormField
          form={form}
          name="ip"
          type="decimal"
          label={t('fields.ip')}
          placeholder={t('fields.ipExample')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        <FormField form={form} name="port" type="integer" label={t('fields.port')} />
        <FormField
          form={form}
          name="name"
          label={t('fields.optionalName')}
          hint={device ? undefined : t('fields.nameHint')}
        />
        <FormField
          form={form}
          name="password"
          type="password"
          label={t('fields.password')}
          hint={t(device?.passwordSet ? 'fields.passwordKept' : 'fields.passwordHint')}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      {device ? null : (
        <Banner
          icon="information-outline"
          message={t('address.help', { models: IP_MODEL_NAMES.join(', ') })}
        />
      )}
    </Screen>
  );
}
