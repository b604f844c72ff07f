import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { ChoiceRow } from '@components/molecules/ChoiceRow';
import { ListGroup } from '@components/molecules/ListGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { buildReport } from '@domain/report/buildReport';
import { EXPORT_FORMAT_OPTIONS } from '@domain/report/reportFiles';
import { useSessionState } from '@hooks/useDeviceSession';
import { useSettings } from '@hooks/useSettings';
import { ForceBanner } from '@screens/Points/ForceBanner';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { EarlierReports } from './EarlierReports';
import { NoRowsState } from './NoRowsState';
import { ReadingTimeRow } from './ReadingTimeRow';
import { ReportFields } from './ReportFields';
import { ReportPreview } from './ReportPreview';
import { useStyles } from './ReportScreen.styles';
import { ReportWarnings } from './ReportWarnings';
import { useReportExport } from './useReportExport';
import { useReportForm } from './useReportForm';

/** The Report screen once the module's `points` and the `records` of its reports are loaded. */
export function ReportEditor({ toolbar, deviceId, points, records }) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { exportFormat } = useSettings();
  const [format, setFormat] = useState(exportFormat);
  const [includesUntested, setIncludesUntested] = useState(false);
  const readings = useSessionState(deviceId, (session) => session.readings);
  const forces = useSessionState(deviceId, (session) => session.forces);
  const report = useMemo(
    () => buildReport({ points, readings, forces, includesUntested }),
    [points, readings, forces, includesUntested],
  );
  const reportForm = useReportForm(records[0]);
  const [exportReport, isExporting] = useReportExport(deviceId, reportForm);
  const hasRows = report.rows.length > 0;

  return (
    <Screen
      stickyFooter
      toolbar={toolbar}
      footer={
        <>
          <View style={styles.formatToggle}>
            <SegmentedToggle
              label={t('format')}
              options={EXPORT_FORMAT_OPTIONS}
              value={format}
              onChange={setFormat}
            />
          </View>
          <Button
            fill
            icon="share-variant-outline"
            label={t('export')}
            disabled={!hasRows}
            loading={isExporting}
            onPress={() => exportReport({ format, includesUntested })}
          />
        </>
      }
    >
      <ConnectionBanner deviceId={deviceId} />
      <ForceBanner deviceId={deviceId} />
      <ReportWarnings report={report} />
      {hasRows ? null : <NoRowsState />}
      <ListGroup>
        {hasRows ? <ReadingTimeRow deviceId={deviceId} period={report.readingPeriod} /> : null}
        {report.totals.untested > 0 ? (
          <ChoiceRow
            role="switch"
            icon="format-list-checks"
            title={t('includeUntested')}
            description={t('untestedCount', { count: report.totals.untested })}
            checked={includesUntested}
            onPress={() => setIncludesUntested(!includesUntested)}
          />
        ) : null}
        {records.length > 0 ? <EarlierReports deviceId={deviceId} records={records} /> : null}
      </ListGroup>

      <SectionHeader title={t('details')} />
      <ReportFields form={reportForm.form} inputRefs={reportForm.inputRefs} format={format} />
      {hasRows ? <ReportPreview rows={report.rows} /> : null}
    </Screen>
  );
}
