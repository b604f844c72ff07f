import { createFactsBlock, createSection, escapeHtml, NO_VALUE } from './blocks';
import { LAYOUT } from './pageStyles';

const TOTAL_STATUSES = ['ok', 'fault', 'untested', 'notUsed'];

/** The top of the first page: what was checked, when and by whom, and the totals. */
export function createSummarySection(report, { t, formatter, text }) {
  const { site, initials, device, createdAt, readingPeriod, isLive, totals, rows } = report;

  function createFact(name, factText, share) {
    return { label: t(`report:pdf.${name}`), text: factText || NO_VALUE, share };
  }

  function renderTotal(label, count, status) {
    const className = count > 0 ? status : 'muted';
    return `<div><b class="${className}">${count}</b><small>${escapeHtml(label)}</small></div>`;
  }

  const readingParts = [
    text.formatReadingPeriod(readingPeriod),
    !isLive && t('report:pdf.disconnected'),
  ];
  const totalsHtml = [
    renderTotal(t('report:pdf.allPoints'), totals.all, 'all'),
    ...TOTAL_STATUSES.map((status) =>
      renderTotal(text.formatStatus(status), totals[status], status),
    ),
  ].join('');
  const scope = t(rows.length < totals.all ? 'report:pdf.withoutUntested' : 'report:pdf.complete');

  return createSection([
    { height: LAYOUT.titleHeight, html: `<h1>${escapeHtml(t('report:title'))}</h1>` },
    createFactsBlock([createFact('site', site, 0.5), createFact('device', device.name, 0.5)]),
    createFactsBlock([
      createFact('date', formatter.formatDateTime(createdAt), 0.3),
      createFact('technician', initials, 0.2),
      createFact('model', device.model, 0.15),
      createFact('serial', device.serial, 0.2),
      createFact('firmware', device.firmware, 0.15),
    ]),
    createFactsBlock([
      createFact('readings', readingParts.filter(Boolean).join('\n'), 0.5),
      createFact('scope', scope, 0.5),
    ]),
    { height: LAYOUT.totalsHeight, html: `<div class="totals">${totalsHtml}</div>` },
  ]);
}
