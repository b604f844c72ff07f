import { useTranslation } from 'react-i18next';
import { Spinner } from '@components/atoms/Spinner';
import { DetailRow } from '@components/molecules/DetailRow';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroup } from '@components/molecules/ListGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { useDownloads } from '@hooks/useDownloads';
import { findModel } from '@manufacturer/models';
import { findProduct, listProductDocuments } from '@manufacturer/productCatalog';
import { DocumentRow } from '@screens/Documents/DocumentRow';
import { ProductOverview } from './ProductOverview';
import { useCatalogAction } from './useCatalogAction';

const MODEL_PROPERTIES = ['transports', 'capabilities'];

function DocumentSection({ title, documents, downloads }) {
  if (documents.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {documents.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            download={downloads.find(({ id }) => id === document.id)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function ProductDocuments({ code }) {
  const { t, i18n } = useTranslation('catalog');
  const downloads = useDownloads();
  const documents = listProductDocuments(code);
  if (!downloads) return <Spinner />;
  return (
    <>
      <DocumentSection
        title={t('documents')}
        documents={documents.filter(({ lang }) => lang === i18n.language)}
        downloads={downloads}
      />
      <DocumentSection
        title={t('otherLanguages')}
        documents={documents.filter(({ lang }) => lang !== i18n.language)}
        downloads={downloads}
      />
    </>
  );
}

function ModelDetails({ code }) {
  const { t } = useTranslation('connection');
  return (
    <>
      <SectionHeader title={t('catalog:inTheApp')} />
      <ListGroup>
        {MODEL_PROPERTIES.map((property) => (
          <DetailRow
            key={property}
            label={t(`details.${property}`)}
            value={findModel(code)
              [property].map((name) => t(`${property}.${name}`))
              .join(', ')}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function ProductScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('catalog');
  const catalogAction = useCatalogAction();
  const { code } = route.params;
  const product = findProduct(code);

  return (
    <Screen
      toolbar={
        <Toolbar title={code} subtitle={product?.name[i18n.language]} onBack={navigation.goBack} />
      }
    >
      {product ? (
        <>
          <ProductOverview product={product} />
          <ProductDocuments code={code} />
          <ModelDetails code={code} />
        </>
      ) : (
        <EmptyState
          icon="help"
          tone="neutral"
          title={t('unknown.title')}
          message={t('unknown.message')}
          actions={[catalogAction]}
        />
      )}
    </Screen>
  );
}
