import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { drawObject, PDFDocument, PDFString, scale } from 'pdf-lib';
import { createSampleDocument } from '@dev/samples/createSampleDocument';
import { DOCUMENTS } from '@manufacturer/productCatalog';
import { CHUNK_BYTES, handlePageMessage } from '@services/pdfPage/handlePageMessage';
import { launchChromium } from '../../scripts/browser/launchChromium';
import { buildPdfPage } from '../../scripts/pdfPage/buildPdfPage';

const VIEWPORT = { width: 390, height: 700 };
let browser;
let outputDirectory;
let pageUrl;
let sampleBytes;

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'ferrule-pdf-page-'));
  const pagePath = path.join(outputDirectory, 'page.html');
  writeFileSync(pagePath, buildPdfPage());
  pageUrl = pathToFileURL(pagePath).href;
  sampleBytes = await createSampleDocument(DOCUMENTS[0]);
  browser = await launchChromium();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
  await browser.close();
  rmSync(outputDirectory, { recursive: true });
});

/** Opens the page from a file, offline, with the bridge of react-native-webview on Android. */
async function openPdf(bytes, initScript = '') {
  const context = await browser.newContext({ viewport: VIEWPORT, hasTouch: true, offline: true });
  const page = await context.newPage();
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));

  let reportResult;
  const result = new Promise((resolve) => (reportResult = resolve));
  const host = {
    fileReader: {
      getSize: async () => bytes.length,
      readRange: async (_, offset, length) => bytes.slice(offset, offset + length),
    },
    postMessage: (text) =>
      page.evaluate(
        `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`,
      ),
    onLoad: () => reportResult('loaded'),
    onError: () => reportResult('failed'),
  };
  await page.exposeFunction('postToApp', (text) => handlePageMessage(text, host));
  await page.addInitScript(`window.ReactNativeWebView = { postMessage: postToApp }; ${initScript}`);
  await page.goto(pageUrl);
  return { page, result: await result, requestedUrls };
}

/** Resolves to the sample document after `editPdf(pdf)`. */
async function editSample(editPdf) {
  const pdf = await PDFDocument.load(sampleBytes);
  await editPdf(pdf);
  return pdf.save();
}

function createLongDocument() {
  return editSample((pdf) => {
    while (pdf.getPageCount() < 60) pdf.addPage();
  });
}

/** Resolves to the sample document with one annotation over its whole first page. */
function addAnnotation(properties) {
  return editSample((pdf) => {
    const annotation = pdf.context.obj({ Rect: [0, 0, 595, 842], ...properties });
    pdf.getPage(0).node.addAnnot(pdf.context.register(annotation));
  });
}

/** Resolves to the share of the first page's pixels that are not white. */
function measureInkRatio(page) {
  return page
    .locator('canvas')
    .first()
    .evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return (
        data.filter((value, index) => index % 4 === 0 && value < 200).length / (data.length / 4)
      );
    });
}

async function getPageWidth(page) {
  return (await page.locator('.page').first().boundingBox()).width;
}

/** Moves two fingers from `startGap` to `endGap` pixels apart. */
async function pinchPage(page, startGap, endGap) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const gap = startGap + ((endGap - startGap) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side) => ({ x: VIEWPORT.width / 2 + (side * gap) / 2, y: 300 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a real PDF is drawn offline', async () => {
  const { page, result } = await openPdf(sampleBytes);

  expect(result).toBe('loaded');
  expect(await measureInkRatio(page)).toBeGreaterThan(0.01);
});

test('the page requests nothing but itself', async () => {
  const { requestedUrls } = await openPdf(sampleBytes);

  expect(requestedUrls.filter((url) => !url.startsWith('blob:'))).toEqual([pageUrl]);
});

test('a standard font that the PDF does not embed comes from the page', async () => {
  const { page } = await openPdf(sampleBytes);

  expect(await page.evaluate('document.fonts.size')).toBeGreaterThan(0);
});

test('a scanned drawing is decoded', async () => {
  const bytes = await editSample((pdf) => {
    // In CCITT Group 4, each 1 bit repeats the blank row above; Decode turns blank into black.
    const image = pdf.context.stream(new Uint8Array(8).fill(0xff), {
      Subtype: 'Image',
      Width: 64,
      Height: 64,
      BitsPerComponent: 1,
      ColorSpace: 'DeviceGray',
      Decode: [1, 0],
      Filter: 'CCITTFaxDecode',
      DecodeParms: { K: -1, Columns: 64, Rows: 64 },
    });
    const firstPage = pdf.getPage(0);
    const imageName = firstPage.node.newXObject('Scan', pdf.context.register(image));
    firstPage.pushOperators(scale(595, 842), drawObject(imageName));
  });

  const { page } = await openPdf(bytes);

  expect(await measureInkRatio(page)).toBeGreaterThan(0.9);
});

test('markup on a drawing is shown', async () => {
  const { page } = await openPdf(await addAnnotation({ Subtype: 'Square', IC: [0, 0, 0] }));

  expect(await measureInkRatio(page)).toBeGreaterThan(0.9);
});

test('a tap does not reach a link in the PDF', async () => {
  const action = { S: 'URI', URI: PDFString.of('http://127.0.0.1/') };
  const { page } = await openPdf(await addAnnotation({ Subtype: 'Link', A: action }));
  await page.locator('a').waitFor({ state: 'attached' });

  expect(await page.evaluate("document.elementFromPoint(100, 100).closest('a') === null")).toBe(
    true,
  );
});

test('a file of several chunks arrives whole', async () => {
  const bytes = await editSample((pdf) =>
    pdf.context.register(pdf.context.stream(new Uint8Array(2.5 * CHUNK_BYTES))),
  );

  expect((await openPdf(bytes)).result).toBe('loaded');
});

test('a long document draws only the pages in view', async () => {
  const { page } = await openPdf(await createLongDocument());
  await page.locator('[data-page-number="2"] canvas').waitFor();

  expect(await page.locator('.page').count()).toBe(60);
  expect(await page.locator('canvas').count()).toBeLessThanOrEqual(3);
});

test('scrolling draws the page that comes into view, and shows its number', async () => {
  const { page } = await openPdf(await createLongDocument());

  await page.locator('[data-page-number="60"]').scrollIntoViewIfNeeded();
  await page.locator('[data-page-number="60"] canvas').waitFor();

  expect(await page.locator('#page-indicator').textContent()).toBe('60 / 60');
});

test('pinching out enlarges the page', async () => {
  const { page } = await openPdf(sampleBytes);

  await pinchPage(page, 60, 340);

  expect(await getPageWidth(page)).toBeGreaterThan(1.5 * VIEWPORT.width);
});

test('pinching in stops at the width of the screen', async () => {
  const { page } = await openPdf(sampleBytes);

  await pinchPage(page, 340, 60);

  expect(await getPageWidth(page)).toBeGreaterThan(0.95 * VIEWPORT.width);
});

test.each([
  ['a corrupt file', '%PDF-1.7 corrupt %%EOF'],
  ['an empty file', ''],
])('%s is reported', async (_, content) => {
  expect((await openPdf(new TextEncoder().encode(content))).result).toBe('failed');
});

test('a WebView that lacks a required API is reported', async () => {
  expect((await openPdf(sampleBytes, 'delete window.ResizeObserver;')).result).toBe('failed');
});
