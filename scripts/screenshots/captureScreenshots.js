// Usage: npm run screenshots -- [--only <part of a scenario name>] [--variant <name>] [--url <dev server>]
// `--only` and `--variant` can be repeated.
import { parseArgs } from 'node:util';
import { launchChromium } from '../browser/launchChromium';
import { openPreview } from '../browser/openPreview';
import { servePreview } from '../browser/servePreview';
import { auditPage } from './auditPage';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_MS = 500;
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { width: 320, height: 640, insets: { top: 24, bottom: 0 } };
const VARIANTS = {
  light: LARGE_PHONE,
  dark: { ...LARGE_PHONE, colorScheme: 'dark' },
  fr: { ...SMALL_PHONE, language: 'fr' },
  it: { ...SMALL_PHONE, language: 'it' },
};

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', multiple: true, default: [''] },
    variant: { type: 'string', multiple: true },
    url: { type: 'string' },
  },
});
const server = options.url ? { url: options.url } : await servePreview();
const browser = await launchChromium();
const problems = [];
let screenshotCount = 0;

async function runScenario(scenarioName, variantName) {
  const driver = await openPreview(browser, server.url, VARIANTS[variantName]);
  const { page } = driver;

  async function captureScreen(name) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variantName}.png` });
    screenshotCount += 1;
    problems.push(
      ...(await auditPage(page)).map((problem) => `${name}.${variantName}: ${problem}`),
    );
  }

  try {
    await SCENARIOS[scenarioName]({ ...driver, captureScreen });
  } catch (error) {
    problems.push(`${scenarioName}.${variantName} failed: ${error.message}`);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/failure-${scenarioName}.${variantName}.png`,
    });
  }
  problems.push(
    ...driver.consoleProblems.map((text) => `${scenarioName}.${variantName} console: ${text}`),
  );
  await driver.close();
}

const scenarioNames = Object.keys(SCENARIOS).filter((name) =>
  options.only.some((part) => name.toLowerCase().includes(part.toLowerCase())),
);
for (const scenarioName of scenarioNames) {
  await Promise.all(
    (options.variant ?? Object.keys(VARIANTS)).map((variantName) =>
      runScenario(scenarioName, variantName),
    ),
  );
}
await browser.close();
server.close?.();

console.log(
  [
    ...new Set(problems),
    `${screenshotCount} screenshots in ${OUTPUT_DIRECTORY}/, ${problems.length} problems`,
  ].join('\n'),
);
if (problems.length > 0) process.exitCode = 1;
