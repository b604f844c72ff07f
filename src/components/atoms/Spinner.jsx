import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

export function Spinner({ size = 'small', color = 'primary' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('loading')} />;
}
