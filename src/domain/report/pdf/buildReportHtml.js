import { createReportText } from '@domain/report/reportText';
import { createFormatter } from '@i18n/createFormatter';
import { createSection, createTextSection, escapeHtml } from './blocks';
import { createSummarySection } from './createSummarySection';
import { createTableSections } from './createTableSections';
import { BODY_HEIGHT, LAYOUT, PAGE_STYLES } from './pageStyles';
import { paginateSections } from './paginateSections';

function createSignatureSection(t) {
  const hint = escapeHtml(t('report:pdf.signatureHint'));
  const linesHtml = ['technician', 'customer']
    .map(
      (party) => `<div><b>${escapeHtml(t(`report:pdf.${party}`))}</b><small>${hint}</small></div>`,
    )
    .join('');
  const section = createSection([
    { height: LAYOUT.signaturesHeight, html: `<div class="signatures">${linesHtml}</div>` },
  ]);
  // Nobody should sign an otherwise empty page.
  return { ...section, keepsWithPrevious: true };
}

function renderFragment(t, { section, blocks, isContinued }) {
  const { title, renderBody } = section;
  const bodyHtml = renderBody(blocks.map(({ html }) => html).join(''));
  if (!title) return bodyHtml;
  const heading = isContinued ? t('report:pdf.continued', { title }) : title;
  return `<h2>${escapeHtml(heading)}</h2>${bodyHtml}`;
}

/**
 * The printable document of `report` in `language`. It is paginated here, because WebKit neither
 * repeats table headers nor prints page numbers.
 */
export function buildReportHtml(report, { t, language }) {
  const { site, notes, device, createdAt } = report;
  const formatter = createFormatter(language);
  const context = { t, formatter, text: createReportText(t, formatter) };
  const sections = [
    createSummarySection(report, context),
    ...createTableSections(report, context),
    ...(notes ? [createTextSection(t('report:fields.notes'), notes)] : []),
    createSignatureSection(t),
  ];
  const pages = paginateSections(sections, BODY_HEIGHT);

  const title = t('report:title');
  const subjectHtml = escapeHtml([site, device.name].filter(Boolean).join(' · '));
  const identityHtml = escapeHtml(
    [title, device.model, device.serial, formatter.formatDateTime(createdAt)].join(' · '),
  );

  function renderPage(fragments, index) {
    const pageNumber = t('report:pdf.page', { number: index + 1, total: pages.length });
    return `<section class="page">
<header><b>${escapeHtml(t('common:appName'))}</b><span>${subjectHtml}</span></header>
<main>${fragments.map((fragment) => renderFragment(t, fragment)).join('')}</main>
<footer><span>${identityHtml}</span><span>${escapeHtml(pageNumber)}</span></footer>
</section>`;
  }

  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)} · ${subjectHtml}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
