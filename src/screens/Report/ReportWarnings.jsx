import { useTranslation } from 'react-i18next';
import { Banner } from '@components/molecules/Banner';
import { getPointName } from '@domain/points';
import { useReportText } from './useReportText';

/** Names the outputs that another phone forced and the device faults that are not marked Fault. */
export function ReportWarnings({ report: { forcedRows, unmarkedFaultRows } }) {
  const { t } = useTranslation('report');
  const { formatForcedValue, formatReading } = useReportText();
  const foreignRows = forcedRows.filter(({ force }) => !force.isOwn);

  function listRows(rows, formatDetail) {
    return rows.map((row) => `${getPointName(row.point)} · ${formatDetail(row)}`).join('\n');
  }

  return (
    <>
      {foreignRows.length > 0 ? (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title={t('forcing:badge.foreign')}
          message={listRows(foreignRows, formatForcedValue)}
        />
      ) : null}
      {unmarkedFaultRows.length > 0 ? (
        <Banner
          tone="error"
          icon="alert"
          title={t('faults.title', { count: unmarkedFaultRows.length })}
          message={listRows(unmarkedFaultRows, formatReading)}
        />
      ) : null}
    </>
  );
}
