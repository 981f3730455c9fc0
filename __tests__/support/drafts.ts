import type { SavedRoute } from '../../src/navigation/types';
import { createApplicationFormValues } from '../../src/utils/forms/applicationForm';
import { createCollateralFormValues } from '../../src/utils/forms/collateralForm';
import { createKycFormValues } from '../../src/utils/forms/kycForm';
import { buildApplication, buildCollateral, buildKyc } from './server/records';

/** Valid form values. Those that need photos have none yet. */
export const APPLICATION_VALUES =
  createApplicationFormValues(buildApplication());
export const COLLATERAL_VALUES = createCollateralFormValues(
  buildCollateral({ photoKeys: [] }),
);
export const KYC_VALUES = {
  ...createKycFormValues(buildKyc()),
  frontPhotoId: '',
  backPhotoId: '',
};

export const DRAFT_ID = 'draft-1';

export const KYC_ROUTES: SavedRoute[] = [
  { name: 'KycStart' },
  { name: 'KycForm' },
  { name: 'IdDocuments' },
];

export const APPLICATION_ROUTES: SavedRoute[] = [
  {
    name: 'ApplicationForm',
    params: { applicationId: DRAFT_ID, productId: 'product-1' },
  },
  { name: 'CollateralPicker', params: { applicationId: DRAFT_ID } },
  { name: 'ApplicationReview', params: { applicationId: DRAFT_ID } },
];

export const COLLATERAL_ROUTES: SavedRoute[] = [
  { name: 'CollateralForm', params: { collateralId: DRAFT_ID } },
];
