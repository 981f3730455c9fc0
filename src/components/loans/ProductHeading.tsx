import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { ProductRead } from '../../services/api/schema';
import { PRODUCT_ICONS } from '../../theme/symbols';
import { formatApr } from '../../utils/format';
import AppText from '../AppText';
import IconTile from '../IconTile';
import Row from '../layout/Row';

interface ProductHeadingProps {
  product: ProductRead;
}

const ProductHeading = ({ product }: ProductHeadingProps) => {
  const { t } = useTranslation();
  const { getName } = useFormat();
  return (
    <Row>
      <IconTile {...PRODUCT_ICONS[product.category]} size={48} />
      <View style={styles.name}>
        <AppText variant="heading">{getName(product)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('products.termRange', product)}
        </AppText>
      </View>
      <View>
        <AppText
          variant="section"
          color="primary"
          align="right"
          maxFontSizeMultiplier={1.3}
        >
          {formatApr(product.maxApr)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.3}
        >
          {t('products.maxAprShort')}
        </AppText>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
});

export default ProductHeading;
