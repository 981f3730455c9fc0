import { useLanguageSync } from '../hooks/useAccount';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useCollateral } from '../hooks/useCollateral';
import { useProvinces } from '../hooks/useInstitution';
import { useInactivityLock } from '../hooks/useLock';

/** Work that runs for as long as a customer is signed in. */
const SessionEffects = () => {
  useInactivityLock();
  useBackgroundSync();
  useLanguageSync();
  // Fetched ahead, so that the forms that need them open offline.
  useProvinces();
  useCollateral();
  return null;
};

export default SessionEffects;
