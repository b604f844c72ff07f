import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { ListGroup } from '@components/molecules/ListGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { getPointName, getTerminalName, isAnalog } from '@domain/points';
import { groupRowsByKind } from '@domain/report/buildReport';
import { useFormatter } from '@i18n/useFormatter';
import { ForceBadge } from '@screens/Points/ForceBadge';
import { PointValue } from '@screens/Points/PointValue';
import { useStyles } from './ReportScreen.styles';
import { useReportText } from './useReportText';

const STATUS_COLORS = { ok: 'success', fault: 'error' };

function PreviewRow({ point, reading, force }) {
  const { t } = useTranslation('points');
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const coefficients = { coefA: formatNumber(point.coefA), coefB: formatNumber(point.coefB) };

  return (
    <Row accessible gap="md" style={styles.pointRow}>
      <AppText variant="label" color="primary" style={styles.terminal}>
        {getTerminalName(point)}
      </AppText>
      <Stack fill>
        <AppText variant="bodyStrong">{getPointName(point)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('channel', { channel: point.channel })}
        </AppText>
        {isAnalog(point) ? (
          <AppText variant="caption" color="textSecondary">
            {t('sensorRange.result', coefficients)}
          </AppText>
        ) : null}
        {force ? (
          <Row>
            <ForceBadge force={force} />
          </Row>
        ) : null}
      </Stack>
      <Stack style={styles.result}>
        <PointValue
          point={point}
          reading={reading}
          variant="heading"
          faultVariant="label"
          align="right"
        />
        <AppText
          variant="badge"
          align="right"
          color={STATUS_COLORS[point.status] ?? 'textSecondary'}
        >
          {t(`statuses.${point.status}`)}
        </AppText>
      </Stack>
    </Row>
  );
}

/** The table of the report. Memoized, so that typing in the form does not render its rows. */
export const ReportPreview = memo(function ReportPreview({ rows }) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { formatKind } = useReportText();

  return (
    <>
      <SectionHeader title={t('preview')} detail={t('rowCount', { count: rows.length })} />
      {groupRowsByKind(rows).map(({ kind, rows: kindRows }) => (
        <ListGroup key={kind}>
          <AppText role="heading" variant="label" color="primary" style={styles.kindRow}>
            {formatKind(kind)}
          </AppText>
          {kindRows.map((row) => (
            <PreviewRow key={row.point.channel} {...row} />
          ))}
        </ListGroup>
      ))}
    </>
  );
});
