import { tourAccount, tourLock, tourProfile } from './account';
import { tourApplication, tourCollateral, tourTracking } from './loans';
import { tourKyc, tourRejectedKyc } from './kyc';
import { tourEmptyStates, tourFailures } from './states';

export const TOURS = {
  account: tourAccount,
  kyc: tourKyc,
  'rejected-kyc': tourRejectedKyc,
  application: tourApplication,
  tracking: tourTracking,
  collateral: tourCollateral,
  profile: tourProfile,
  lock: tourLock,
  empty: tourEmptyStates,
  failures: tourFailures,
};
