import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@components/molecules/EmptyState';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDialogs } from '@hooks/useDialogs';
import { useDownloads } from '@hooks/useDownloads';
import { useCatalogAction } from '@screens/Catalog/useCatalogAction';
import { useStyles } from './DocumentViewerScreen.styles';
import { useDocumentText } from './useDocumentText';

function DocumentViewer({ download, onBack }) {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { PdfView, shareFile } = useRuntime().services;
  const { reportFailure } = useDialogs();
  const { describeDocument } = useDocumentText();
  const [status, setStatus] = useState('loading');
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);
  const { title, productCode, localPath } = download;

  const [shareDocument] = useAsyncAction(() =>
    reportFailure(
      t('viewer.shareFailed'),
      shareFile({ path: localPath, mimeType: 'application/pdf', title }),
    ),
  );
  const shareAction = { icon: 'share-variant-outline', onPress: shareDocument };
  const toolbar = (
    <Toolbar
      title={title}
      subtitle={`${productCode} · ${describeDocument(download)}`}
      onBack={onBack}
      actions={[{ ...shareAction, label: t('viewer.share') }]}
    />
  );

  if (status === 'failed') {
    return (
      <Screen toolbar={toolbar}>
        <EmptyState
          icon="file-alert-outline"
          tone="error"
          title={t('viewer.failed.title')}
          message={t('viewer.failed.message')}
          actions={[
            { ...shareAction, label: t('viewer.openElsewhere') },
            { label: t('common:retry'), onPress: () => setStatus('loading') },
          ]}
        />
      </Screen>
    );
  }

  return (
    <Screen scrollable={false} toolbar={toolbar}>
      <PdfView path={localPath} onLoad={handleLoad} onError={handleError} />
      {status === 'loading' ? (
        <View style={styles.loadingOverlay}>
          <EmptyState busy title={t('viewer.loading')} />
        </View>
      ) : null}
    </Screen>
  );
}

export function DocumentViewerScreen({ navigation, route }) {
  const { t } = useTranslation('documents');
  const catalogAction = useCatalogAction();
  const downloads = useDownloads();
  const download = downloads?.find(({ id }) => id === route.params.documentId);

  if (download) return <DocumentViewer download={download} onBack={navigation.goBack} />;
  return (
    <Screen toolbar={<Toolbar title={t('viewer.title')} onBack={navigation.goBack} />}>
      {downloads ? (
        <EmptyState
          icon="file-question-outline"
          tone="neutral"
          title={t('viewer.missing.title')}
          message={t('viewer.missing.message')}
          actions={[catalogAction]}
        />
      ) : (
        <EmptyState busy title={t('viewer.loading')} />
      )}
    </Screen>
  );
}
