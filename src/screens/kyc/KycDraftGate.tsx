import type { ComponentType } from 'react';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import type { DraftSource } from '../../hooks/useFormDraft';
import { createKycDraftSource, useKyc } from '../../hooks/useKyc';

export interface KycStepProps {
  source: DraftSource<'kyc'>;
}

interface KycDraftGateProps {
  Step: ComponentType<KycStepProps>;
}

/** Renders a KYC step once the profile that its draft starts from is known. */
const KycDraftGate = ({ Step }: KycDraftGateProps) => {
  const query = useKyc();
  if (query.data === undefined) {
    return <PlaceholderScreen queries={[query]} skeleton="form" />;
  }
  return <Step source={createKycDraftSource(query.data)} />;
};

export default KycDraftGate;
