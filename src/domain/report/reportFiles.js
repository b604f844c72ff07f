import { format as formatDate } from 'date-fns/format';

export const EXPORT_FORMATS = {
  pdf: { name: 'PDF', mimeType: 'application/pdf', icon: 'file-document-outline' },
  csv: { name: 'CSV', mimeType: 'text/csv', icon: 'file-table-outline' },
};

export const EXPORT_FORMAT_OPTIONS = Object.entries(EXPORT_FORMATS).map(([value, { name }]) => ({
  value,
  label: name,
}));

const MAX_SEGMENT_LENGTH = 40;
// Letters that Unicode normalization does not decompose.
const LIGATURES = { œ: 'oe', Œ: 'Oe', æ: 'ae', Æ: 'Ae', ß: 'ss' };

/** Reduces `text` to ASCII letters, digits and hyphens, which every file system and mailer accepts. */
function toFileNameSegment(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œŒæÆß]/g, (ligature) => LIGATURES[ligature])
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_SEGMENT_LENGTH)
    .replace(/^-|-$/g, '');
}

/** For example "Bat-A-B_AHU-1-panel_2027-03-15_0942.csv", in the phone's time zone. */
export function buildReportFileName({ site, device, createdAt }, format) {
  const segments = [
    toFileNameSegment(site),
    toFileNameSegment(device.name) || device.serial,
    formatDate(createdAt, 'yyyy-MM-dd_HHmm'),
  ];
  return `${segments.filter(Boolean).join('_')}.${format}`;
}
