import { lightColors as colors } from '@themes/tokens';

/**
 * In CSS pixels. An A4 sheet is 794 × 1122 in Android's WebView but 744 × 1052 in iOS WebKit, so a
 * page fits the smaller one and is centered on both.
 */
export const LAYOUT = {
  pageWidth: 680,
  pageHeight: 1030,
  headerHeight: 72,
  footerHeight: 40,
  fontSize: 11,
  lineHeight: 15,
  cellPaddingX: 5,
  // Includes the 1 px rule below a row.
  rowPadding: 8,
  titleHeight: 60,
  factPadding: 24,
  totalsHeight: 70,
  headingHeight: 38,
  columnHeaderHeight: 22,
  signaturesHeight: 116,
};

export const BODY_HEIGHT = LAYOUT.pageHeight - LAYOUT.headerHeight - LAYOUT.footerHeight;

// Only dark text on light ground: a printer may leave backgrounds out.
export const PAGE_STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: ${LAYOUT.fontSize}px/${LAYOUT.lineHeight}px Helvetica, Arial, Roboto, sans-serif;
  color: ${colors.text}; overflow-wrap: anywhere; }

.page { width: ${LAYOUT.pageWidth}px; height: ${LAYOUT.pageHeight}px; margin: 0 auto; }
.page + .page { page-break-before: always; }
main { height: ${BODY_HEIGHT}px; }
header, footer { display: flex; justify-content: space-between; align-items: flex-end;
  font-size: 10px; color: ${colors.textSecondary}; white-space: nowrap; }
header { height: ${LAYOUT.headerHeight}px; padding-bottom: 7px; border-bottom: 2px solid ${colors.header}; }
header b { margin-right: 32px; font-size: 12px; letter-spacing: 2px; text-transform: uppercase;
  color: ${colors.header}; }
header span { overflow: hidden; text-overflow: ellipsis; }
footer { height: ${LAYOUT.footerHeight}px; padding-bottom: 4px; }

h1 { height: ${LAYOUT.titleHeight}px; padding-top: 20px; font-size: 26px; line-height: 32px;
  color: ${colors.header}; }
h2 { height: ${LAYOUT.headingHeight}px; padding-top: 17px; font-size: 13px; color: ${colors.header}; }
small { display: block; font-size: 10px; font-weight: normal; color: ${colors.textSecondary}; }

.facts { display: flex; font-weight: bold; }
.totals { display: flex; height: ${LAYOUT.totalsHeight}px; padding-top: 10px; }
.totals div { flex: 1; padding: 8px 12px; border: 1px solid ${colors.border}; border-radius: 8px; }
.totals div + div { margin-left: 8px; }
.totals b { display: block; font-size: 22px; line-height: 26px; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td { padding: 0 ${LAYOUT.cellPaddingX}px; text-align: left; }
th { height: ${LAYOUT.columnHeaderHeight}px; font-size: 10px; color: ${colors.header};
  background: ${colors.primaryContainer}; white-space: nowrap; }
td { padding-top: 4px; vertical-align: top; border-bottom: 1px solid ${colors.border}; }
.numeric { text-align: right; }
.strong { font-weight: bold; }
.muted, .untested, .notUsed { color: ${colors.textSecondary}; }
.ok { color: ${colors.success}; }
.fault { color: ${colors.error}; }
.forced { color: ${colors.warning}; }
tr.forced { background: ${colors.warningContainer}; }

.signatures { display: flex; height: ${LAYOUT.signaturesHeight}px; padding-top: 82px; }
.signatures div { flex: 1; padding-top: 3px; border-top: 1px solid ${colors.text}; }
.signatures div + div { margin-left: 48px; }
`;
