import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import GradientCard from '../../components/layout/GradientCard';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import { useFormat } from '../../hooks/useFormat';
import { useKyc, useOpenKyc } from '../../hooks/useKyc';
import { useProducts } from '../../hooks/useProducts';
import type { ScreenProps } from '../../navigation/types';
import { PRODUCT_ICONS } from '../../theme/symbols';
import { formatAmount, formatAmountRange, formatApr } from '../../utils/format';

const ProductDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>) => {
  const { t } = useTranslation();
  const { formatMonths, getName } = useFormat();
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
      <PageTitle title={getName(product)}>
        <IconTile {...PRODUCT_ICONS[product.category]} />
      </PageTitle>
      <GradientCard>
        <AppText color="onGradient">{t('products.borrowUpTo')}</AppText>
        <AmountText amount={product.maxAmount} color="onGradient" />
        <AppText variant="caption" color="onGradient">
          {t('loan.finalTerms')}
        </AppText>
      </GradientCard>
      <Card>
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
