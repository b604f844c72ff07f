import { LANGUAGES } from '@i18n/languages';
import { createTable } from './createTable';
import { hasShape } from './recordShapes';

export const SETTINGS_ID = 'app';

const SETTINGS_SHAPE = { initials: 'string', exportFormat: 'string', appearance: 'string' };

export function createSettingsRepository(database, phoneLanguage) {
  const table = createTable(database, {
    recordType: 'settings',
    defaultValue: {
      language: phoneLanguage,
      initials: '',
      exportFormat: 'pdf',
      appearance: 'system',
    },
    isValid: (settings) => hasShape(settings, SETTINGS_SHAPE) && settings.language in LANGUAGES,
  });

  return {
    store: table.store,
    loadSettings: () => table.loadRecord(SETTINGS_ID),
    getSettings: () => table.getRecord(SETTINGS_ID),
    saveSettings: (changes) =>
      table.updateRecord(SETTINGS_ID, (settings) => ({ ...settings, ...changes })),
  };
}
