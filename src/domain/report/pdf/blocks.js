import { LAYOUT } from './pageStyles';
import { getTextWidth, wrapText } from './wrapText';

/*
 * A block is `{ html, height }` and is never split across pages. A section is
 * `{ title?, headHeight, blocks, renderBody(blocksHtml) }`. Every function here takes plain text.
 */

export const NO_VALUE = '—';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, (character) => HTML_ENTITIES[character]);
}

function wrapToWidth(text, width) {
  return wrapText(text, (width - 2 * LAYOUT.cellPaddingX) / LAYOUT.fontSize);
}

/** The width of a cell that holds `text` on one line. */
export function getCellWidth(text) {
  return Math.ceil(getTextWidth(text) * LAYOUT.fontSize) + 2 * LAYOUT.cellPaddingX;
}

function createTextBlock(text, width) {
  const lines = wrapToWidth(text, width);
  return { html: lines.map(escapeHtml).join('<br>'), height: lines.length * LAYOUT.lineHeight };
}

function getMaxHeight(blocks) {
  return Math.max(...blocks.map(({ height }) => height));
}

/** One row of `facts`, each `{ label, text, share }`, where `share` is a fraction of the width. */
export function createFactsBlock(facts) {
  const cells = facts.map(({ label, text, share }) => {
    const width = LAYOUT.pageWidth * share;
    const { html, height } = createTextBlock(text, width);
    return {
      height,
      html: `<div style="width:${width}px"><small>${escapeHtml(label)}</small>${html}</div>`,
    };
  });
  const height = getMaxHeight(cells) + LAYOUT.factPadding;
  const cellsHtml = cells.map(({ html }) => html).join('');
  return { height, html: `<div class="facts" style="height:${height}px">${cellsHtml}</div>` };
}

export function createSection(blocks, title) {
  return {
    title,
    blocks,
    headHeight: title ? LAYOUT.headingHeight : 0,
    renderBody: (blocksHtml) => blocksHtml,
  };
}

export function createTextSection(title, text) {
  const blocks = wrapToWidth(text, LAYOUT.pageWidth).map((line) => ({
    height: LAYOUT.lineHeight,
    html: `<p style="height:${LAYOUT.lineHeight}px">${escapeHtml(line)}</p>`,
  }));
  return createSection(blocks, title);
}

/**
 * A table of `rows`. Each of `columns` is `{ label, width, className?, getText(row),
 * getClassName(row)? }`, and the widths add up to the page width.
 */
export function createTableSection({ title, columns, rows, getRowClassName }) {
  function createRowBlock(row) {
    const cells = columns.map(({ width, className, getText, getClassName }) => {
      const { html, height } = createTextBlock(getText(row), width);
      const classNames = [className, getClassName?.(row)].filter(Boolean).join(' ');
      return { height, html: `<td class="${classNames}">${html}</td>` };
    });
    const height = getMaxHeight(cells) + LAYOUT.rowPadding;
    const cellsHtml = cells.map(({ html }) => html).join('');
    const rowClassName = getRowClassName?.(row) ?? '';
    return {
      height,
      html: `<tr class="${rowClassName}" style="height:${height}px">${cellsHtml}</tr>`,
    };
  }

  const headerHtml = columns
    .map(
      ({ label, width, className = '' }) =>
        `<th class="${className}" style="width:${width}px">${escapeHtml(label)}</th>`,
    )
    .join('');

  return {
    title,
    blocks: rows.map(createRowBlock),
    headHeight: LAYOUT.headingHeight + LAYOUT.columnHeaderHeight,
    renderBody: (rowsHtml) =>
      `<table><thead><tr>${headerHtml}</tr></thead><tbody>${rowsHtml}</tbody></table>`,
  };
}
