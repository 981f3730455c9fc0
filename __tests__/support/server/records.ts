import type { Collateral } from '../../../src/services/api/collateral';
import type { Kyc } from '../../../src/services/api/kyc';
import type {
  ActivityEventRead,
  ApplicationRead,
  BusinessKycRead,
  DeletionRequestRead,
  IndividualKycRead,
  InstitutionRead,
  LandCollateralRead,
  PrivacyNoticeRead,
  ProductRead,
  UserRead,
} from '../../../src/services/api/schema';
import { INSTITUTION, PRIVACY_NOTICE } from './publicRecords';

export const PHONE_NUMBER = '+8562055551234';
export const PASSWORD = 'mekong2027';
export const TIMESTAMP = '2027-01-05T03:00:00Z';

/** What the server holds for the customer who signs in next. */
export interface Records {
  institution: InstitutionRead;
  privacyNotice: PrivacyNoticeRead;
  products: ProductRead[];
  user: UserRead;
  password: string;
  kyc: Kyc | null;
  applications: ApplicationRead[];
  collateral: Collateral[];
  activity: ActivityEventRead[];
  deletionRequests: DeletionRequestRead[];
}

/** A customer with approved KYC and nothing else. */
export function buildRecords(overrides: Partial<Records> = {}): Records {
  return {
    institution: INSTITUTION,
    privacyNotice: PRIVACY_NOTICE,
    products: [buildProduct()],
    user: buildUser(),
    password: PASSWORD,
    kyc: buildKyc(),
    applications: [],
    collateral: [],
    activity: [],
    deletionRequests: [],
    ...overrides,
  };
}

export function buildUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    id: 'user-1',
    email: null,
    phone: PHONE_NUMBER,
    language: 'en',
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProduct(
  overrides: Partial<ProductRead> = {},
): ProductRead {
  return {
    id: 'product-1',
    nameLo: 'ເງິນກູ້ທຸລະກິດ',
    nameEn: 'Business loan',
    category: 'business',
    minAmount: 1_000_000,
    maxAmount: 100_000_000,
    minTermMonths: 6,
    maxTermMonths: 36,
    maxApr: '30.00',
    exampleAmount: 10_000_000,
    exampleTerm: 12,
    exampleMonthly: 950_000,
    exampleFees: 100_000,
    exampleTotal: 11_500_000,
    active: true,
    ...overrides,
  };
}

export function buildKyc(
  overrides: Partial<IndividualKycRead> = {},
): IndividualKycRead {
  return {
    id: 'kyc-1',
    kind: 'individual',
    status: 'approved',
    rejectionReason: null,
    officerNote: null,
    submittedAt: TIMESTAMP,
    decidedAt: TIMESTAMP,
    fields: {
      fullName: 'Noy Phommachanh',
      dateOfBirth: '1990-05-15',
      gender: 'female',
      maritalStatus: 'married',
      address: { province: '01', district: '0103', village: 'Phonthan' },
      occupation: 'trader',
      monthlyIncome: 6_500_000,
      contactPhone: null,
    },
    document: {
      docType: 'national_id',
      number: '01-8765432',
      issueDate: '2023-09-12',
      expiryDate: null,
      frontKey: 'key-front',
      backKey: 'key-back',
    },
    ...overrides,
  };
}

export function buildBusinessKyc(): BusinessKycRead {
  const kyc = buildKyc();
  return {
    ...kyc,
    kind: 'business',
    fields: {
      businessName: 'Noy Textiles',
      registrationNumber: 'ERC-4471',
      businessType: 'trade',
      address: kyc.fields.address,
      ownerName: 'Noy Phommachanh',
      phone: PHONE_NUMBER,
      monthlyRevenue: 40_000_000,
    },
  };
}

/** A submitted application, whose timeline has one entry for its status. */
export function buildApplication(
  overrides: Partial<ApplicationRead> = {},
): ApplicationRead {
  const product = buildProduct();
  const { status = 'submitted', officerNote = null } = overrides;
  return {
    id: 'application-1',
    reference: 'KD-100482',
    status,
    version: 3,
    productId: product.id,
    productNameLo: product.nameLo,
    productNameEn: product.nameEn,
    productCategory: product.category,
    maxApr: product.maxApr,
    amount: 25_000_000,
    termMonths: 18,
    purposeCategory: 'working_capital',
    purposeText: 'Stock for my shop',
    collateralIds: [],
    approvedAmount: null,
    approvedTermMonths: null,
    approvedApr: null,
    rejectionReason: null,
    officerNote,
    timeline: [
      {
        kind: 'status_changed',
        status,
        note: officerNote,
        createdAt: TIMESTAMP,
      },
    ],
    createdAt: TIMESTAMP,
    submittedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildDraftApplication(
  overrides: Partial<ApplicationRead> = {},
): ApplicationRead {
  return buildApplication({
    status: 'draft',
    reference: null,
    submittedAt: null,
    timeline: [],
    ...overrides,
  });
}

export function buildCollateral(
  overrides: Partial<LandCollateralRead> = {},
): LandCollateralRead {
  return {
    id: 'collateral-1',
    type: 'land',
    description: 'Rice field',
    estimatedValue: 180_000_000,
    details: { titleNumber: '0106-0482', areaSquareMeters: 3200 },
    photoKeys: ['key-title'],
    status: 'unverified',
    officerNote: null,
    lockingApplications: [],
    createdAt: TIMESTAMP,
    decidedAt: null,
    ...overrides,
  };
}

export function buildActivityEvent(
  activity: Pick<ActivityEventRead, 'kind' | 'refId' | 'status'>,
): ActivityEventRead {
  return {
    id: 'event-1',
    message: `kind=${activity.kind}`,
    createdAt: TIMESTAMP,
    ...activity,
  };
}
