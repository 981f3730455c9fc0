import type { ReactNode } from 'react';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import { useApplicationDraft } from '../../hooks/useApplications';
import type { DraftSource } from '../../hooks/useFormDraft';
import type { ProductRead } from '../../services/api/schema';
import ProductReplacement from './ProductReplacement';

export interface ApplicationStepProps {
  source: DraftSource<'application'>;
  product: ProductRead;
}

interface ApplicationDraftGateProps {
  applicationId: string;
  productId?: string;
  renderStep(props: ApplicationStepProps): ReactNode;
}

/** Renders a step of an application once its draft and product are known. */
const ApplicationDraftGate = ({
  applicationId,
  productId,
  renderStep,
}: ApplicationDraftGateProps) => {
  const { source, product, products, queries } = useApplicationDraft(
    applicationId,
    productId,
  );
  if (!source || !products) {
    return <PlaceholderScreen queries={queries} skeleton="form" />;
  }
  return product ? (
    renderStep({ source, product })
  ) : (
    <ProductReplacement source={source} products={products} />
  );
};

export default ApplicationDraftGate;
