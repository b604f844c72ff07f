import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '@i18n/createI18n';
import { selectLanguage } from '@i18n/languages';
import { ThemeProvider } from '@themes/ThemeProvider';
import { RestartScreen } from './RestartScreen';

/** Shown when storage cannot be opened, so it follows the phone instead of the stored settings. */
export function StartupFailureScreen({ languageCodes, onRetry }) {
  const [i18n] = useState(() => createI18n(selectLanguage(languageCodes)));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider appearance="system">
        <RestartScreen cause="startup" onRestart={onRetry} />
      </ThemeProvider>
    </I18nextProvider>
  );
}
