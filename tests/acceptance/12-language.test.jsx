import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import englishPermissionTexts from '@assets/locales/en.json';
import frenchPermissionTexts from '@assets/locales/fr.json';
import italianPermissionTexts from '@assets/locales/it.json';
import { createI18n } from '@i18n/createI18n';
import { LANGUAGES } from '@i18n/languages';
import { listTranslations } from '@tests/support/listTranslations';
import {
  advanceTime,
  fillField,
  openDevice,
  pressControl,
  renderSampleApp,
} from '@tests/support/renderApp';

const { t } = createI18n('it');
const LABEL_PROPS = ['accessibilityLabel', 'aria-label', 'accessibilityHint', 'placeholder'];
// A sample widget's title, a simulated event's source, and a language's own name.
const UNTRANSLATED_TEXTS = ['Active alarms', 'Controller', 'English'];

async function renderInItalian() {
  await renderSampleApp();
  await pressControl('Settings', 'tab');
  await pressControl('Italiano', 'radio');
  await pressControl(t('tabs.Devices'), 'tab');
}

/** Every text and accessibility label that is mounted. */
function listShownTexts() {
  return screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props }) => [props.children, ...LABEL_PROPS.map((name) => props[name])].flat())
    .filter((value) => typeof value === 'string');
}

function listMountedScreens() {
  return screen.UNSAFE_root.findAll(({ type }) => /.Screen$/.test(type.name)).map(
    ({ type }) => type.name,
  );
}

function listScreenNames() {
  return readdirSync('src/screens', { recursive: true })
    .filter((filePath) => filePath.endsWith('Screen.jsx') && !filePath.startsWith('Shell'))
    .map((filePath) => path.basename(filePath, '.jsx'));
}

/** Returns a predicate for a text that only the English translations can have produced. */
function createEnglishDetector() {
  const italianTexts = new Set(listTranslations(LANGUAGES.it.translations).map(([, text]) => text));
  const patterns = listTranslations(LANGUAGES.en.translations)
    .map(([, text]) => text)
    .filter((text) => !italianTexts.has(text) && /\p{L}{3}/u.test(text.replace(/{{\w+}}/g, '')))
    .map((text) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '\\S+'))
    .map((source) => new RegExp(`^${source}$`));
  return (text) =>
    !UNTRANSLATED_TEXTS.includes(text) && patterns.some((pattern) => pattern.test(text));
}

/** Opens every screen, and calls `inspectScreen` on each. */
async function visitEveryScreen(inspectScreen) {
  async function openScreens(...steps) {
    for (const [name, role] of steps) {
      await pressControl(name, role);
      await advanceTime(1500);
      inspectScreen();
    }
  }
  const back = [t('back')];
  const menu = [t('connection:menu.open')];

  await openScreens([t('devices:scanShort')], back, [t('devices:addByIp')], back);
  await openScreens(['AHU 1 panel'], ['Heating valve'], back, [t('points:report')], back);
  await openScreens(menu, [t('connection:details.title')], back, back);
  await openScreens(['Boiler room'], [t('dashboard:edit')], [t('dashboard:addWidget')], back);
  await openScreens([t('tabs.Schedule'), 'tab'], [t('tabs.Events'), 'tab']);
  await openScreens(
    menu,
    [t('connection:menu.wifiSetup')],
    [t('connection:switchTo.ble')],
    back,
    back,
  );
  await openScreens([t('tabs.Catalog'), 'tab'], [t('catalog:identify')], back, [/IO-16/]);
  await openScreens(
    [`${t('documents:download')}, Guida al cablaggio`],
    [`${t('documents:open')}, Guida al cablaggio`],
    back,
    back,
  );
  await openScreens([t('tabs.Downloads'), 'tab']);
}

test('every screen shows Italian text and labels only', async () => {
  await renderInItalian();
  const shownTexts = new Set();
  const visitedScreens = new Set();

  await visitEveryScreen(() => {
    listShownTexts().forEach((text) => shownTexts.add(text));
    listMountedScreens().forEach((name) => visitedScreens.add(name));
  });

  expect(listScreenNames().filter((name) => !visitedScreens.has(name))).toEqual([]);
  expect([...shownTexts].filter(createEnglishDetector())).toEqual([]);
  const untranslatedKeyPattern = /^[a-z]+[A-Za-z]*([.:][A-Za-z]+)+$|{{/;
  expect([...shownTexts].filter((text) => untranslatedKeyPattern.test(text))).toEqual([]);
});

test('the detector of English text finds it on an English screen', async () => {
  await renderSampleApp();

  expect(listShownTexts().filter(createEnglishDetector())).toEqual(
    expect.arrayContaining(['Add by IP', '0 of 4 sessions connected']),
  );
});

test('numbers use the decimal comma', async () => {
  await renderInItalian();

  await openDevice('AHU 1 panel');

  expect(screen.getByText('35,0 %')).toBeOnTheScreen();
});

test('dates use Italian names', async () => {
  await renderInItalian();
  await openDevice('Boiler room');

  await pressControl(t('tabs.Events'), 'tab');

  expect(await screen.findByText(/^sabato,? 13 marzo 2027$/i)).toBeOnTheScreen();
});

test('validation messages are Italian', async () => {
  await renderInItalian();
  await pressControl('Aggiungi tramite IP');

  await fillField('Indirizzo IP', '300.1.1.1');

  expect(screen.getByText(/^Indirizzo non valido/)).toBeOnTheScreen();
});

test.each([
  ['Italian', italianPermissionTexts],
  ['French', frenchPermissionTexts],
])('every iOS permission text exists in %s', (_, { ios }) => {
  const translatedKeys = Object.keys(ios).filter(
    (key) => ios[key] !== englishPermissionTexts.ios[key],
  );

  expect(translatedKeys).toEqual(Object.keys(englishPermissionTexts.ios));
});
