import { PDFDocument } from 'pdf-lib';
import { createLargeReport, createSmallReport } from '@dev/samples/createSampleReport';
import { buildReportHtml } from '@domain/report/pdf/buildReportHtml';
import { createI18n } from '@i18n/createI18n';
import { launchChromium } from '../../scripts/browser/launchChromium';

// iOS WebKit lays an A4 sheet of 595 × 842 points out at 1.25 CSS pixels per point.
const WEBKIT_SHEET = { width: 743, height: 1052 };

const REPORTS = {
  '3 points': createSmallReport(),
  '64 points of prose': createLargeReport('Température départ eau glacée, '),
  '64 points of wide letters': createLargeReport('W'),
  '64 points of wide words': createLargeReport('WMWMWMWM @mm%m ÆŒ '),
  '64 points of ideographs': createLargeReport('冷却水'),
  '1,000 lines of notes': createSmallReport({ notes: 'a\n'.repeat(1000), isLive: false }),
};

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: WEBKIT_SHEET });
});

afterAll(() => browser.close());

function loadReport(report, language) {
  return page.setContent(buildReportHtml(report, createI18n(language)));
}

/** Runs in the page. The running header is left out: it shortens its text with an ellipsis. */
function listOverflowingElements() {
  const elements = document.querySelectorAll('html, .page, main, main *, footer, footer *');
  return [...elements]
    .filter((element) => {
      const isTooWide = element.scrollWidth > element.clientWidth;
      const isTooTall = element.tagName !== 'HTML' && element.scrollHeight > element.clientHeight;
      const hasGrown = element.offsetHeight > parseFloat(element.style.height);
      return isTooWide || isTooTall || hasGrown;
    })
    .map((element) => element.outerHTML.slice(0, 200));
}

describe.each(['en', 'fr', 'it'])('language %s', (language) => {
  describe.each(Object.keys(REPORTS))('%s', (reportName) => {
    beforeAll(() => loadReport(REPORTS[reportName], language));

    test('the printed page numbers match the pages of the PDF', async () => {
      const pdf = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));
      const total = pdf.getPageCount();

      const pageNumbers = await page.locator('footer span:last-child').allTextContents();
      expect(pageNumbers.map((text) => text.match(/\d+/g).map(Number))).toEqual(
        Array.from({ length: total }, (_, index) => [index + 1, total]),
      );
    });

    test('nothing overflows', async () => {
      expect(await page.evaluate(listOverflowingElements)).toEqual([]);
    });
  });
});

test('three points fit on one A4 sheet', async () => {
  await loadReport(REPORTS['3 points'], 'en');

  const pdf = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));

  expect(pdf.getPages().map((sheet) => sheet.getSize())).toEqual([
    { width: expect.closeTo(595, -0.5), height: expect.closeTo(842, -0.5) },
  ]);
});

test('a page also fits the smaller sheet of iOS WebKit', async () => {
  await loadReport(REPORTS['3 points'], 'en');

  const { width, height } = await page.locator('.page').boundingBox();

  expect(width).toBeLessThan(WEBKIT_SHEET.width);
  expect(height).toBeLessThan(WEBKIT_SHEET.height);
});

test('markup in a site name prints as typed', async () => {
  await loadReport(createSmallReport({ site: '<b>R&D</b>' }), 'en');

  expect(await page.locator('main').innerText()).toContain('<b>R&D</b>');
});
