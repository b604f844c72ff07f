import { createI18n } from '@i18n/createI18n';

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 240_000;
// Development notices of react-native-web about Paper's props, and of software WebGL.
const BROWSER_ONLY_MESSAGES =
  /props\.pointerEvents|"shadow\*"|useNativeDriver|BackHandler is not supported|GL Driver|WebGL/;

/** Runs in the page. */
function replaceStoredText(replacements) {
  const { restartApp, services } = globalThis.ferrulePreview;
  return restartApp(async () => {
    for (const key of await services.storage.getAllKeys()) {
      let text = await services.storage.getItem(key);
      for (const [oldText, newText] of replacements) text = text.replace(oldText, newText);
      await services.storage.setItem(key, text);
    }
  });
}

/**
 * Opens the preview as a fresh install on a phone-sized page, and returns a driver for it. Pass
 * visible text through `t`, so that one script runs in every language.
 */
export async function openPreview(
  browser,
  url,
  { language = 'en', colorScheme = 'light', width = 390, height = 844, insets } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: language,
    colorScheme,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(error.message));
  page.on('console', (message) => {
    const isProblem =
      ['error', 'warning'].includes(message.type()) && !BROWSER_ONLY_MESSAGES.test(message.text());
    if (isProblem) consoleProblems.push(message.text());
  });
  if (insets) {
    await (
      await context.newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  await page.goto(`${url}?panel=off`, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole('tablist').waitFor({ timeout: LOAD_TIMEOUT_MS });

  // The last match is the one in the topmost sheet.
  const findByRole = (role, name) => page.getByRole(role, { name }).last();
  const findByText = (text) => page.getByText(text).filter({ visible: true }).last();

  return {
    page,
    consoleProblems,
    t: createI18n(language).t,
    pressControl: (name, role = 'button') => findByRole(role, name).click(),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text) => findByText(text).waitFor(),
    /** `block` is that of `scrollIntoView`: start, center or end. */
    scrollToText: (text, block) =>
      findByText(text).evaluate((element, options) => element.scrollIntoView(options), { block }),
    setPhoneState: (changes) =>
      page.evaluate((state) => globalThis.ferrulePreview.phone.setState(state), changes),
    /** Calls a control of the simulated device, such as setMode or setFault. */
    controlDevice: (serial, method, ...values) =>
      page.evaluate(
        (call) =>
          globalThis.ferrulePreview.site.getDevice(call.serial)[call.method](...call.values),
        { serial, method, values },
      ),
    loadSampleRecords: () => page.evaluate(() => globalThis.ferrulePreview.loadSampleRecords()),
    restartApp: () => page.evaluate(() => globalThis.ferrulePreview.restartApp()),
    /** Restarts the app with each key of `replacements` replaced by its value in every record. */
    replaceStoredText: (replacements) =>
      page.evaluate(replaceStoredText, Object.entries(replacements)),
    close: () => context.close(),
  };
}
