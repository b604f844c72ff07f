import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { Sheet } from '@components/organisms/Sheet';
import { useRuntime } from '@context/RuntimeContext';
import { EXPORT_FORMATS } from '@domain/report/reportFiles';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useFormatter } from '@i18n/useFormatter';
import { deleteReport, shareReport } from '@operations/reportArchive';
import { useStyles } from './ReportScreen.styles';

function describeRecord({ format, createdAt }, { formatDateTime }) {
  return { format: EXPORT_FORMATS[format].name, date: formatDateTime(createdAt) };
}

function RecordRow({ record, onShare, onDelete }) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const description = describeRecord(record, useFormatter());
  return (
    <Row style={styles.recordRow}>
      <Stack fill style={styles.recordText}>
        <AppText variant="heading">{description.date}</AppText>
        <AppText variant="caption" color="textSecondary">
          {[description.format, record.site, record.initials].filter(Boolean).join(' · ')}
        </AppText>
      </Stack>
      <IconButton
        icon="share-variant-outline"
        label={t('archive.share', description)}
        onPress={() => onShare(record)}
      />
      <IconButton
        icon="trash-can-outline"
        color="error"
        label={t('archive.delete', description)}
        onPress={() => onDelete(record)}
      />
    </Row>
  );
}

/** A row that opens the `records` of a device's reports, to share one again or delete it. */
export function EarlierReports({ deviceId, records }) {
  const { t } = useTranslation('report');
  const runtime = useRuntime();
  const formatter = useFormatter();
  const { askConfirmation, reportFailure, showToast, showError } = useDialogs();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  const [shareRecord] = useAsyncAction((record) =>
    shareReport(runtime, record).catch((error) => showError(t('shareFailed'), error)),
  );

  const [deleteRecord] = useAsyncAction(async (record) => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('archive.deleteTitle'),
      message: t('archive.deleteMessage', describeRecord(record, formatter)),
      confirmLabel: t('common:delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    if (
      await reportFailure(t('archive.deleteFailed'), deleteReport(runtime, deviceId, record.id))
    ) {
      showToast(t('archive.deleted'));
    }
  });

  return (
    <>
      <ListRow
        icon="history"
        title={t('archive.title')}
        description={t('archive.summary', {
          count: records.length,
          date: formatter.formatDate(records[0].createdAt),
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <Sheet
          icon="history"
          title={t('archive.title')}
          footer={<Button fill variant="outlined" label={t('common:close')} onPress={closeSheet} />}
          onDismiss={closeSheet}
        >
          <ListGroup>
            {records.map((record) => (
              <RecordRow
                key={record.id}
                record={record}
                onShare={shareRecord}
                onDelete={deleteRecord}
              />
            ))}
          </ListGroup>
        </Sheet>
      ) : null}
    </>
  );
}
