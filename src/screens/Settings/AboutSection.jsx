import { useTranslation } from 'react-i18next';
import { DeviceIllustration } from '@components/molecules/DeviceIllustration';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useRuntime } from '@context/RuntimeContext';
import { DOCUMENTATION_HOST } from '@manufacturer/documentationHost';

const RECIPIENTS = [
  { name: 'devices', icon: 'access-point' },
  { name: 'documents', icon: 'tray-arrow-down' },
  { name: 'sharing', icon: 'share-variant-outline' },
  { name: 'nobody', icon: 'shield-check-outline', tone: 'success' },
];

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { appVersion } = useRuntime().services;
  return (
    <>
      <SectionHeader title={t('about.title')} />
      <ListGroup>
        <ListRow
          left={<DeviceIllustration width={72} />}
          title={t('common:appName')}
          description={t('about.version', { version: appVersion })}
        />
      </ListGroup>

      <SectionHeader title={t('about.dataTitle')} />
      <ListGroup>
        {RECIPIENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`about.${name}.title`)}
            description={t(`about.${name}.message`, { host: DOCUMENTATION_HOST })}
          />
        ))}
      </ListGroup>
    </>
  );
}
