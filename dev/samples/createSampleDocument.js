import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { findProduct } from '@manufacturer/productCatalog';
import { SAMPLE_DOCUMENT_TEXTS } from './sampleDocumentTexts';

// Coordinates are in points, from the bottom left corner of an A4 page.
const [PAGE_WIDTH] = PageSizes.A4;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const NAVY = rgb(0.04, 0.2, 0.39);
const PALE_BLUE = rgb(0.88, 0.93, 0.98);
const RED = rgb(0.7, 0.15, 0.12);
const WHITE = rgb(1, 1, 1);
const OUTLINE = { borderColor: NAVY, borderWidth: 1.5 };

function listCircuits({ family, keyFigures }) {
  const signalCircuits = family === 'ioModule' ? Object.keys(keyFigures) : ['LAN', 'BUS'];
  return ['supply', ...signalCircuits];
}

function drawWiringDiagram(page, { product, texts }) {
  const circuits = listCircuits(product);
  const top = 660;
  const circuitHeight = 96;
  const height = circuits.length * circuitHeight + 24;
  page.drawRectangle({
    x: MARGIN,
    y: top - height,
    width: 190,
    height,
    color: PALE_BLUE,
    ...OUTLINE,
  });
  page.drawText(product.code, { x: MARGIN + 14, y: top - 32, size: 20 });

  circuits.forEach((circuit, circuitIndex) => {
    const centerY = top - 66 - circuitIndex * circuitHeight;
    const terminals = circuit === 'supply' ? ['+', '-'] : [`${circuit} 1`, 'COM'];
    terminals.forEach((terminal, terminalIndex) => {
      const y = centerY + 14 - terminalIndex * 28;
      const color = terminalIndex === 0 ? RED : NAVY;
      page.drawLine({ start: { x: 238, y }, end: { x: 410, y }, thickness: 2, color });
      page.drawCircle({ x: 238, y, size: 8, color: WHITE, ...OUTLINE });
      page.drawText(terminal, { x: 176, y: y - 5 });
    });
    page.drawRectangle({ x: 410, y: centerY - 28, width: 137, height: 56, ...OUTLINE });
    page.drawText(texts.loads[circuit], { x: 424, y: centerY - 5 });
  });
}

function drawProcedure(page, { texts }) {
  texts.steps.forEach((step, index) => {
    const y = 640 - index * 56;
    page.drawCircle({ x: MARGIN + 16, y: y + 5, size: 16, color: PALE_BLUE });
    page.drawText(String(index + 1), { x: MARGIN + 12, y });
    page.drawText(step, { x: MARGIN + 48, y });
  });
}

function drawCheckRecord(page, { texts }) {
  const width = CONTENT_WIDTH / texts.recordColumns.length;
  texts.recordColumns.forEach((heading, columnIndex) => {
    const x = MARGIN + columnIndex * width;
    page.drawText(heading, { x: x + 8, y: 650 });
    for (let rowIndex = 0; rowIndex < 14; rowIndex += 1) {
      page.drawRectangle({
        x,
        y: 600 - rowIndex * 36,
        width,
        height: 36,
        ...OUTLINE,
        borderWidth: 0.5,
      });
    }
  });
}

const DRAW_BY_SECTION = {
  diagram: drawWiringDiagram,
  procedure: drawProcedure,
  record: drawCheckRecord,
};

/** Resolves to the bytes of a three-page PDF that stands in for the catalog's `document`. */
export async function createSampleDocument({ productCode, title, lang }) {
  const product = findProduct(productCode);
  const texts = SAMPLE_DOCUMENT_TEXTS[lang];
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);

  for (const [section, drawSection] of Object.entries(DRAW_BY_SECTION)) {
    const page = pdf.addPage(PageSizes.A4);
    page.setFont(regularFont);
    page.setFontSize(15);
    page.setFontColor(NAVY);
    page.drawRectangle({ x: 0, y: 742, width: PAGE_WIDTH, height: 100, color: PALE_BLUE });
    page.drawText(`Ferrule ${productCode}`, {
      x: MARGIN,
      y: 792,
      size: 26,
      font: boldFont,
    });
    page.drawText(`${product.name[lang]} · ${title}`, { x: MARGIN, y: 766 });
    page.drawText(texts[section], { x: MARGIN, y: 692, size: 22, font: boldFont });
    page.drawText(texts.notice, { x: MARGIN, y: 44, size: 12, color: RED });
    drawSection(page, { product, texts });
  }
  // By default pdf-lib yields through timers, which tests replace.
  return pdf.save({ objectsPerTick: Infinity });
}
