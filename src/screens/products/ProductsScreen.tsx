import { useTranslation } from 'react-i18next';
import CallButton from '../../components/CallButton';
import Header from '../../components/layout/Header';
import ListScreen from '../../components/layout/ListScreen';
import PageTitle from '../../components/layout/PageTitle';
import ProductCard from '../../components/loans/ProductCard';
import StateView from '../../components/states/StateView';
import { useProducts } from '../../hooks/useProducts';
import type { ScreenProps } from '../../navigation/types';

const ProductsScreen = ({ navigation }: ScreenProps<'Products'>) => {
  const { t } = useTranslation();
  const query = useProducts();

  return (
    <ListScreen
      header={<Header />}
      listHeader={
        <PageTitle
          title={t('products.title')}
          subtitle={t('products.aprExplanation')}
        />
      }
      query={query}
      items={query.data ?? []}
      renderItem={product => (
        <ProductCard
          product={product}
          onPress={() =>
            navigation.navigate('ProductDetail', { productId: product.id })
          }
        />
      )}
      emptyState={
        <StateView
          icon="cash-multiple"
          title={t('products.emptyTitle')}
          message={t('products.emptyMessage')}
        >
          <CallButton variant="primary" />
        </StateView>
      }
    />
  );
};

export default ProductsScreen;
