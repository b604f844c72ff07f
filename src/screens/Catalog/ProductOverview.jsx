import { useTranslation } from 'react-i18next';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';
import { ListGroup } from '@components/molecules/ListGroup';
import { ProductIllustration } from './ProductIllustration';
import { useStyles } from './ProductScreen.styles';

/** The illustration, summary and key figures of `product`. */
export function ProductOverview({ product }) {
  const { t, i18n } = useTranslation('catalog');
  const styles = useStyles();
  return (
    <ListGroup>
      <Stack align="center" style={styles.illustration}>
        <ProductIllustration family={product.family} width={184} />
      </Stack>
      <AppText style={styles.summary}>{product.summary[i18n.language]}</AppText>
      <Row wrap align="flex-start" style={styles.figures}>
        {Object.entries(product.keyFigures).map(([name, value]) => (
          <Stack key={name} accessible style={styles.figure}>
            <AppText variant="value" color="primary">
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`keyFigures.${name}`)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </ListGroup>
  );
}
