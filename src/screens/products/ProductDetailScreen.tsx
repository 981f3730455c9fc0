import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ProductHeading from '../../components/loans/ProductHeading';
import Notice from '../../components/Notice';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import { useFormat } from '../../hooks/useFormat';
import { useKyc, useOpenKyc } from '../../hooks/useKyc';
import { useProducts } from '../../hooks/useProducts';
import type { ScreenProps } from '../../navigation/types';
import { formatAmount, formatAmountRange, formatApr } from '../../utils/format';

const ProductDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>) => {
  const { t } = useTranslation();
  const { formatMonths } = useFormat();
  const query = useProducts();
  const canApply = useKyc().data?.status === 'approved';
  const openKyc = useOpenKyc();
  const { productId } = route.params;
  const product = query.data?.find(({ id }) => id === productId);
  // One id per visit, so that going back and pressing Apply again reopens the same draft.
  const [applicationId] = useState(() => createUuid());
  if (!product) {
    return <PlaceholderScreen queries={[query]} />;
  }

  const footer = (
    <>
      {!canApply && (
        <Notice tone="warning" message={t('errors.kyc_not_approved')} />
      )}
      <Button
        label={t('products.apply')}
        isDisabled={!canApply}
        onPress={() =>
          navigation.navigate('ApplicationForm', { applicationId, productId })
        }
      />
    </>
  );

  return (
    <Screen header={<Header />} queries={[query]} footer={footer}>
      <Card>
        <ProductHeading product={product} />
        <Divider />
        <DetailRow
          label={t('loan.amount')}
          value={formatAmountRange(product.minAmount, product.maxAmount)}
        />
        <DetailRow
          label={t('products.repaymentPeriod')}
          value={t('products.termRange', product)}
        />
        <DetailRow label={t('loan.maxApr')} value={formatApr(product.maxApr)} />
        <AppText variant="caption" color="textSecondary">
          {t('products.aprExplanation')}
        </AppText>
      </Card>
      <Card title={t('products.exampleTitle')}>
        <DetailRow
          label={t('loan.amount')}
          value={formatAmount(product.exampleAmount)}
        />
        <DetailRow
          label={t('loan.term')}
          value={formatMonths(product.exampleTerm)}
        />
        <DetailRow
          label={t('products.monthlyRepayment')}
          value={formatAmount(product.exampleMonthly)}
        />
        <DetailRow
          label={t('products.totalFees')}
          value={formatAmount(product.exampleFees)}
        />
        <Divider />
        <DetailRow
          isProminent
          label={t('products.exampleTotal')}
          value={formatAmount(product.exampleTotal)}
        />
      </Card>
      <Notice message={t('loan.finalTerms')} />
      {!canApply && (
        <Button
          variant="link"
          label={t('home.verifyIdentity')}
          onPress={openKyc}
        />
      )}
    </Screen>
  );
};

export default ProductDetailScreen;
