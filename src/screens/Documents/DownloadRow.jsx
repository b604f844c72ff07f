import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { ListRow } from '@components/molecules/ListRow';
import { useRuntime } from '@context/RuntimeContext';
import { getFullTitle } from '@domain/documents';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { deleteDownload } from '@operations/downloads';
import { spacing } from '@themes/tokens';
import { useDocumentText } from './useDocumentText';

export function DownloadRow({ download }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { askConfirmation, reportFailure, showToast } = useDialogs();
  const { describeDocument } = useDocumentText();
  const fullTitle = getFullTitle(download);

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      tone: 'error',
      title: t('delete.title'),
      message: t('delete.message', { title: fullTitle }),
      confirmLabel: t('common:delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    if (await reportFailure(t('delete.failed'), deleteDownload(runtime, download))) {
      showToast(t('delete.done'));
    }
  });

  return (
    <Row style={styles.row}>
      <ListRow
        icon="file-document-outline"
        title={download.title}
        description={`${download.productCode} · ${describeDocument(download)}`}
        right={null}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: download.id })}
        style={styles.content}
      />
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={`${t('common:delete')}, ${fullTitle}`}
        onPress={confirmDeletion}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.xs },
  content: { flex: 1 },
});
