import type { SendRequest } from './client';
import type {
  BusinessKycRead,
  BusinessKycUpdate,
  IndividualKycRead,
  IndividualKycUpdate,
} from './schema';

export type Kyc = IndividualKycRead | BusinessKycRead;

export function createKycApi(send: SendRequest) {
  return {
    getKyc: () => send<Kyc | null>({ url: '/kyc' }),
    saveKyc: (data: IndividualKycUpdate | BusinessKycUpdate) =>
      send<Kyc>({ method: 'PUT', url: '/kyc', data }),
    submitKyc: () => send<Kyc>({ method: 'POST', url: '/kyc/submit' }),
  };
}
