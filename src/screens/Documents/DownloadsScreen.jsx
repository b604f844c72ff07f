import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@components/molecules/Banner';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroup } from '@components/molecules/ListGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useRuntime } from '@context/RuntimeContext';
import { useDownloads } from '@hooks/useDownloads';
import { usePhoneStatus } from '@hooks/usePhoneStatus';
import { useCatalogAction } from '@screens/Catalog/useCatalogAction';
import { DocumentRow } from './DocumentRow';
import { DownloadRow } from './DownloadRow';
import { useDocumentText } from './useDocumentText';

function selectPendingDocuments(transfers) {
  return Object.values(transfers).map(({ document }) => document);
}

function PendingSection({ documents }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <SectionHeader title={t('pending')} />
      <ListGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} standalone document={document} />
        ))}
      </ListGroup>
    </>
  );
}

function StoredSection({ downloads }) {
  const { t } = useTranslation('documents');
  const { formatSize } = useDocumentText();
  const totalBytes = downloads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <>
      <SectionHeader
        title={t('storedCount', { count: downloads.length })}
        detail={t('totalSize', { size: formatSize(totalBytes) })}
      />
      <ListGroup>
        {downloads.map((download) => (
          <DownloadRow key={download.id} download={download} />
        ))}
      </ListGroup>
    </>
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation('documents');
  const catalogAction = useCatalogAction();
  const downloads = useDownloads();
  const pendingDocuments = useStore(useRuntime().transferStore, useShallow(selectPendingDocuments));
  const isOffline = usePhoneStatus((phone) => phone.isOffline);

  function renderContent() {
    if (!downloads) return <EmptyState busy title={t('common:loading')} />;
    if (downloads.length === 0 && pendingDocuments.length === 0) {
      return (
        <EmptyState
          icon="tray-arrow-down"
          title={t('empty.title')}
          message={t('empty.message')}
          actions={[catalogAction]}
        />
      );
    }
    return (
      <>
        {isOffline ? (
          <Banner tone="neutral" icon="cloud-off-outline" message={t('offline')} />
        ) : null}
        {pendingDocuments.length > 0 ? <PendingSection documents={pendingDocuments} /> : null}
        {downloads.length > 0 ? <StoredSection downloads={downloads} /> : null}
      </>
    );
  }

  return (
    <Screen toolbar={<Toolbar title={t('title')} subtitle={t('subtitle')} />}>
      {renderContent()}
    </Screen>
  );
}
