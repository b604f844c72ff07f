import { SAMPLE_SERIALS } from '@dev/simulator/createSampleSite';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { openPreview } from '../../scripts/browser/openPreview';
import { servePreview } from '../../scripts/browser/servePreview';

const EXPORT_TIMEOUT_MS = 900_000;
const { airHandler, chillers } = SAMPLE_SERIALS;

let server;
let browser;
let driver;

beforeAll(async () => {
  server = await servePreview();
  browser = await launchChromium();
}, EXPORT_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  server?.close();
});

beforeEach(async () => {
  driver = await openPreview(browser, server.url);
});

afterEach(async () => {
  await driver.close();
  expect(driver.consoleProblems).toEqual([]);
});

async function addByScan() {
  await driver.pressControl('Scan Bluetooth');
  await driver.pressControl(airHandler);
}

async function addByIp() {
  await driver.pressControl('Add by IP');
  await driver.fillField('IP address', '192.168.1.61');
  await driver.pressControl('Test and save');
}

/** Scrolls the virtualized list until the terminal's row is mounted. */
async function openPoint(terminalName) {
  await driver.waitForText('DI 1');
  const row = driver.page.getByText(terminalName, { exact: true });
  await driver.page.getByText('DI 1', { exact: true }).hover();
  while ((await row.count()) === 0) {
    await driver.page.mouse.wheel(0, 600);
    await driver.page.waitForTimeout(100);
  }
  await row.click();
}

test.each([
  { transport: 'Bluetooth', addDevice: addByScan, serial: airHandler, channel: 15 },
  { transport: 'IP', addDevice: addByIp, serial: chillers, channel: 57 },
])(
  'an output is scaled, forced and released over $transport',
  async ({ addDevice, serial, channel }) => {
    const { pressControl, fillField, waitForText, controlDevice } = driver;
    await addDevice();
    await openPoint('AO 1');
    await fillField('Unit', '%');
    await fillField('Coefficient a', '0,1');
    await fillField('Value to force', '45');
    await pressControl(/^Force$/);
    await waitForText('Raw 450');

    await pressControl(/^Force$/);
    await waitForText('Forced 45.0');
    expect(await controlDevice(serial, 'getForces')).toMatchObject({
      [channel]: { rawValue: 450 },
    });

    await pressControl(/^Release$/);
    await waitForText('The automatic program drives this output.');
    expect(await controlDevice(serial, 'getForces')).toEqual({});
  },
);

test('the second tap of a double tap does not dismiss the sheet that the first opened', async () => {
  await addByScan();
  await openPoint('DO 2');

  await driver.page.getByRole('button', { name: 'Force On' }).dblclick();
  await driver.page.waitForTimeout(500);

  expect(await driver.page.getByRole('dialog').count()).toBe(1);
});
