import { useTranslation } from 'react-i18next';
import { Badge } from '@components/atoms/Badge';
import { ListRow } from '@components/molecules/ListRow';
import { ProductIllustration } from './ProductIllustration';

export function ProductRow({ product, downloadCount = 0, onPress }) {
  const { t, i18n } = useTranslation('catalog');
  return (
    <ListRow
      left={<ProductIllustration family={product.family} width={60} />}
      title={product.code}
      badge={
        downloadCount > 0 ? (
          <Badge tone="success" icon="check" label={t('downloadCount', { count: downloadCount })} />
        ) : null
      }
      description={product.name[i18n.language]}
      onPress={onPress}
    />
  );
}
