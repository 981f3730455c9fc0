import type {
  ChallengeRead,
  InstitutionRead,
  PrivacyNoticeRead,
  ProvinceRead,
} from '../../../src/services/api/schema';

export const CHALLENGE: ChallengeRead = {
  challengeId: 'challenge-1',
  expiresInSeconds: 600,
  resendInSeconds: 60,
};

export const INSTITUTION: InstitutionRead = {
  nameLo: 'ກີບດີ',
  nameEn: 'Kipdee Microfinance',
  addressLo: 'ວຽງຈັນ',
  addressEn: 'Vientiane',
  phone: '+856 21 000 000',
  email: 'help@kipdee.test',
  minimumAppVersion: '1.0.0',
  androidStoreUrl: 'https://store.test/android',
  iosStoreUrl: 'https://store.test/ios',
};

export const PRIVACY_NOTICE: PrivacyNoticeRead = {
  version: '1',
  lo: [{ title: 'ຂໍ້ມູນ', body: 'ບໍ່ຂາຍຂໍ້ມູນ.' }],
  en: [{ title: 'Your data', body: 'We never sell it.' }],
};

export const PROVINCES: ProvinceRead[] = [
  {
    code: '01',
    nameLo: 'ນະຄອນຫຼວງວຽງຈັນ',
    nameEn: 'Vientiane Capital',
    districts: [{ code: '0103', nameLo: 'ໄຊເສດຖາ', nameEn: 'Xaysetha' }],
  },
  {
    code: '16',
    nameLo: 'ຈຳປາສັກ',
    nameEn: 'Champasak',
    districts: [{ code: '1601', nameLo: 'ປາກເຊ', nameEn: 'Pakse' }],
  },
];
