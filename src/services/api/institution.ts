import type { SendRequest } from './client';
import type {
  InstitutionRead,
  PrivacyNoticeRead,
  ProvinceRead,
} from './schema';

export function createInstitutionApi(send: SendRequest) {
  return {
    getInstitution: () => send<InstitutionRead>({ url: '/institution' }),
    getPrivacyNotice: () => send<PrivacyNoticeRead>({ url: '/privacy-notice' }),
    listProvinces: () => send<ProvinceRead[]>({ url: '/provinces' }),
  };
}
