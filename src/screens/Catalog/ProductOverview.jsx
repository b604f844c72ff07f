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
      <Row wrap style={styles.figures}>
        {Object.entries(product.keyFigures).map(([name, value]) => (
          <Row key={name} accessible style={styles.figure}>
            <AppText variant="value" color="primary" style={styles.figureValue}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.figureLabel}>
              {t(`keyFigures.${name}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </ListGroup>
  );
}
