import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { FormField } from '@components/molecules/FormField';
import { ListGroup } from '@components/molecules/ListGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { hasOuterSpace } from '@domain/wifi';
import { NetworkRow } from './NetworkRow';
import { useStyles } from './WifiSetupScreen.styles';

const STATIC_FIELDS = ['ip', 'mask', 'gateway'];

function FormToggle({ form, name, values }) {
  const { t } = useTranslation('wifi');
  return (
    <SegmentedToggle
      label={t(`fields.${name}`)}
      options={values.map((value) => ({ value, label: t(`${name}.${value}`) }))}
      value={form.values[name]}
      onChange={(value) => form.setFieldValue(name, value)}
    />
  );
}

export function WifiForm({ form, onChangeNetwork }) {
  const { t } = useTranslation('wifi');
  const styles = useStyles();
  const { ssid, isHidden, security, password, mode } = form.values;

  const passwordField = (
    <FormField
      form={form}
      name="password"
      type="password"
      label={t('fields.password')}
      hint={t('fields.passwordHint')}
      autoComplete="off"
      autoFocus={!isHidden && password === ''}
    />
  );

  return (
    <>
      <SectionHeader
        title={t('fields.network')}
        action={{ label: t('changeNetwork'), onPress: onChangeNetwork }}
      />
      {isHidden ? (
        <Card gap="md">
          <FormField
            form={form}
            name="ssid"
            type="verbatim"
            label={t('fields.ssid')}
            hint={t(hasOuterSpace(ssid) ? 'outerSpace' : 'fields.ssidHint')}
            autoComplete="off"
            autoFocus={ssid === ''}
            smartInsertDelete={false}
          />
          <FormToggle form={form} name="security" values={['wpa', 'open']} />
          {security === 'wpa' ? passwordField : null}
        </Card>
      ) : (
        <ListGroup>
          <NetworkRow network={{ ssid, security }} />
          {security === 'wpa' ? <View style={styles.passwordArea}>{passwordField}</View> : null}
        </ListGroup>
      )}

      <SectionHeader title={t('fields.mode')} />
      <Card gap="md">
        <FormToggle form={form} name="mode" values={['dhcp', 'static']} />
        {mode === 'static' ? (
          STATIC_FIELDS.map((name) => (
            <FormField
              key={name}
              form={form}
              name={name}
              type="decimal"
              label={t(`fields.${name}`)}
            />
          ))
        ) : (
          <AppText variant="caption" color="textSecondary">
            {t('fields.dhcpHint')}
          </AppText>
        )}
      </Card>
    </>
  );
}
