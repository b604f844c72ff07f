import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { EmptyState } from '@components/molecules/EmptyState';
import { useStyles } from './ReportScreen.styles';

export function NoRowsState() {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card padded={false} style={styles.emptyCard}>
      <EmptyState
        icon="clipboard-check-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        actions={[{ label: t('empty.goToPoints'), onPress: navigation.goBack }]}
      />
    </Card>
  );
}
