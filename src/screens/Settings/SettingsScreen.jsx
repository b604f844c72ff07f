import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/atoms/Badge';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { EXPORT_FORMATS } from '@domain/report/reportFiles';
import { useDialogs } from '@hooks/useDialogs';
import { useSettings } from '@hooks/useSettings';
import { LANGUAGES } from '@i18n/languages';
import { AboutSection } from './AboutSection';
import { InitialsSheet } from './InitialsSheet';

const APPEARANCES = ['system', 'light', 'dark'];

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { repositories } = useRuntime();
  const settings = useSettings();
  const { reportFailure } = useDialogs();
  const [isInitialsSheetOpen, setIsInitialsSheetOpen] = useState(false);

  function saveSettings(changes) {
    reportFailure(t('common:saveFailed'), repositories.settings.saveSettings(changes));
  }

  return (
    <Screen toolbar={<Toolbar title={t('title')} subtitle={t('subtitle')} />}>
      <SectionHeader title={t('language')} />
      <ListGroup role="radiogroup" aria-label={t('language')}>
        {Object.entries(LANGUAGES).map(([language, { nativeName }]) => (
          <ChoiceRow
            key={language}
            title={nativeName}
            accessibilityLanguage={language}
            checked={language === settings.language}
            onPress={() => saveSettings({ language })}
          />
        ))}
      </ListGroup>

      <SectionHeader title={t('appearance.title')} />
      <SegmentedToggle
        label={t('appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />

      <SectionHeader title={t('technician')} />
      <ListGroup>
        <ListRow
          icon="account-hard-hat-outline"
          title={t('initials.label')}
          badge={
            <Badge
              label={settings.initials || t('initials.notSet')}
              tone={settings.initials ? 'primary' : 'neutral'}
            />
          }
          description={t('initials.description')}
          onPress={() => setIsInitialsSheetOpen(true)}
        />
      </ListGroup>

      <SectionHeader title={t('exportFormat.title')} />
      <ListGroup role="radiogroup" aria-label={t('exportFormat.title')}>
        {Object.entries(EXPORT_FORMATS).map(([exportFormat, { name, icon }]) => (
          <ChoiceRow
            key={exportFormat}
            icon={icon}
            title={name}
            description={t(`exportFormat.${exportFormat}`)}
            checked={exportFormat === settings.exportFormat}
            onPress={() => saveSettings({ exportFormat })}
          />
        ))}
      </ListGroup>

      <AboutSection />
      {isInitialsSheetOpen ? <InitialsSheet onClose={() => setIsInitialsSheetOpen(false)} /> : null}
    </Screen>
  );
}
