import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@components/atoms/AppText';
import { Badge } from '@components/atoms/Badge';
import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { Banner } from '@components/molecules/Banner';
import { useRuntime } from '@context/RuntimeContext';
import { getDocumentStatus, getFullTitle, MAX_DOCUMENT_BYTES } from '@domain/documents';
import { usePhoneStatus } from '@hooks/usePhoneStatus';
import { cancelDownload, downloadDocument } from '@operations/downloads';
import { useStyles } from './DocumentRow.styles';
import { useDocumentText } from './useDocumentText';

function TransferProgress({ title, progress }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Row>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="label" color="textSecondary" align="right" style={styles.percentage}>
        {t('percent', { percent })}
      </AppText>
    </Row>
  );
}

function TransferFailure({ error, onDismiss }) {
  const { t } = useTranslation('documents');
  const { formatSize } = useDocumentText();
  const message = t([`errors.${error.code}`, 'errors:codes.unexpected'], {
    replace: { ...error.details, maxSize: formatSize(MAX_DOCUMENT_BYTES) },
  });
  const actions = onDismiss ? [{ label: t('common:dismiss'), onPress: onDismiss }] : [];
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={t('failed')}
      message={message}
      actions={actions}
    />
  );
}

/**
 * A catalog `document` with the action that its state allows. `download` is its stored record, if
 * any. A `standalone` row is outside its product page: it names the product, and can be dismissed.
 */
export function DocumentRow({ document, download, standalone }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { describeDocument } = useDocumentText();
  const transfer = useStore(runtime.transferStore, (transfers) => transfers[document.id]);
  const isOffline = usePhoneStatus((phone) => phone.isOffline);
  const status = getDocumentStatus({ isDownloaded: Boolean(download), transfer, isOffline });
  const title = standalone ? getFullTitle(document) : document.title;

  const startTransfer = () => downloadDocument(runtime, document);
  const cancelTransfer = () => cancelDownload(runtime, document.id);
  const openDocument = () => navigation.navigate('DocumentViewer', { documentId: document.id });
  const action = {
    available: { label: t('download'), variant: 'tonal', onPress: startTransfer },
    downloading: { label: t('common:cancel'), variant: 'outlined', onPress: cancelTransfer },
    failed: { label: t('common:retry'), variant: 'tonal', onPress: startTransfer },
    downloaded: { label: t('open'), variant: 'primary', onPress: openDocument },
  }[status];

  return (
    <Stack gap="sm" style={styles.row}>
      <Row wrap>
        <Stack style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeDocument(download ?? document)}
          </AppText>
        </Stack>
        {action ? (
          <Button {...action} aria-label={`${action.label}, ${title}`} style={styles.action} />
        ) : (
          <Badge icon="cloud-off-outline" label={t('unavailableOffline')} />
        )}
      </Row>
      {status === 'downloading' ? (
        <TransferProgress title={title} progress={transfer.progress} />
      ) : null}
      {status === 'failed' ? (
        <TransferFailure error={transfer.error} onDismiss={standalone && cancelTransfer} />
      ) : null}
    </Stack>
  );
}
