import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the props of a Button that opens the Catalog tab. */
export function useCatalogAction() {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  return {
    label: t('browse'),
    icon: 'book-open-variant',
    onPress: () => navigation.popTo('Home', { screen: 'Catalog' }),
  };
}
