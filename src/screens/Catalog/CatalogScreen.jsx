import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroup } from '@components/molecules/ListGroup';
import { SearchField } from '@components/molecules/SearchField';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { searchProducts } from '@domain/productSearch';
import { useDownloads } from '@hooks/useDownloads';
import { PRODUCTS } from '@manufacturer/productCatalog';
import { ProductRow } from './ProductRow';

function groupByFamily(products) {
  return [...new Set(products.map(({ family }) => family))].map((family) => ({
    family,
    members: products.filter((product) => product.family === family),
  }));
}

export function CatalogScreen({ navigation }) {
  const { t, i18n } = useTranslation('catalog');
  const [query, setQuery] = useState('');
  const downloads = useDownloads() ?? [];
  const products = searchProducts(PRODUCTS, query, i18n.language);

  return (
    <Screen
      toolbar={
        <Toolbar title={t('title')} subtitle={t('subtitle')}>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </Toolbar>
      }
      footer={
        <Button
          fill
          icon="camera-outline"
          label={t('identify')}
          onPress={() => navigation.navigate('PhotoRecognition')}
        />
      }
    >
      {products.length === 0 ? (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('noResults.title')}
          message={t('noResults.message')}
        />
      ) : null}
      {groupByFamily(products).map(({ family, members }) => (
        <Fragment key={family}>
          <SectionHeader title={t(`families.${family}`)} detail={members.length} />
          <ListGroup>
            {members.map((product) => (
              <ProductRow
                key={product.code}
                product={product}
                downloadCount={
                  downloads.filter(({ productCode }) => productCode === product.code).length
                }
                onPress={() => navigation.navigate('Product', { code: product.code })}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
