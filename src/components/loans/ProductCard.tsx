import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import type { ProductRead } from '../../services/api/schema';
import { radii, spacing } from '../../theme/dimensions';
import { formatAmount, formatAmountRange } from '../../utils/format';
import AppText from '../AppText';
import DetailRow from '../DetailRow';
import Card from '../layout/Card';
import Row from '../layout/Row';
import Touchable from '../Touchable';
import ProductHeading from './ProductHeading';

const EXAMPLE_FIELDS = [
  'exampleMonthly',
  'exampleFees',
  'exampleTotal',
] as const;

interface ProductCardProps {
  product: ProductRead;
  onPress(): void;
}

const ProductCard = ({ product, onPress }: ProductCardProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonths } = useFormat();
  const isNarrow = useIsNarrow();

  return (
    <Touchable onPress={onPress}>
      <Card>
        <ProductHeading product={product} />
        <DetailRow
          label={t('loan.amount')}
          value={formatAmountRange(product.minAmount, product.maxAmount)}
        />
        <View style={[styles.example, { backgroundColor: colors.background }]}>
          <AppText variant="caption" color="textSecondary">
            {t('products.exampleSummary', {
              amount: formatAmount(product.exampleAmount),
              term: formatMonths(product.exampleTerm),
            })}
          </AppText>
          <Row gap="sm" justify="space-between" canWrap>
            {EXAMPLE_FIELDS.map(field => (
              <View
                key={field}
                style={isNarrow ? styles.figureRow : styles.figureColumn}
              >
                <AppText variant="caption" color="textSecondary">
                  {t(`products.${field}`)}
                </AppText>
                <AppText variant="badge">
                  {formatAmount(product[field])}
                </AppText>
              </View>
            ))}
          </Row>
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  example: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  figureColumn: { flexDirection: 'column-reverse' },
  figureRow: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

export default ProductCard;
