import { useTranslation } from 'react-i18next';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ProductCard from '../../components/loans/ProductCard';
import StateView from '../../components/states/StateView';
import { useSavedValues, type DraftSource } from '../../hooks/useFormDraft';
import { useServices } from '../../hooks/useServices';
import type { ProductRead } from '../../services/api/schema';
import { clampTerm } from '../../utils/forms/applicationForm';
import DeleteDraftButton from './DeleteDraftButton';

interface ProductReplacementProps {
  source: DraftSource<'application'>;
  products: ProductRead[];
}

/** Moves a draft whose product was deactivated to another product. */
const ProductReplacement = ({ source, products }: ProductReplacementProps) => {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const values = useSavedValues(source);

  const handleSelect = (product: ProductRead) =>
    drafts.saveDraft('application', source.id, {
      ...values,
      productId: product.id,
      termMonths: clampTerm(values.termMonths, product),
    });

  return (
    <Screen header={<Header />}>
      <StateView
        layout="heading"
        icon="cash-off"
        tone="warning"
        title={t('applicationForm.replaceTitle')}
        message={t('applicationForm.replaceMessage')}
      />
      {products.map(product => (
        <ProductCard
          key={product.id}
          product={product}
          onPress={() => handleSelect(product)}
        />
      ))}
      <DeleteDraftButton applicationId={source.id} />
    </Screen>
  );
};

export default ProductReplacement;
