/** Arranges customers through the HTTP API. Each is unique, so tests can run in parallel. */
import { randomInt } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import accounts from '../../dev/accounts.json';
import type {
  ApplicationRead,
  ApplicationUpdate,
  ChallengeRead,
  DeletionRequestRead,
  IdDocumentFields,
  IndividualFields,
  IndividualKycRead,
  IndividualKycUpdate,
  LandCollateralCreate,
  LandCollateralRead,
  MediaKeyRead,
  PrivacyNoticeRead,
  ProductRead,
  TokensRead,
} from '../../src/services/api/schema';
import { API_URL } from './addresses';

export interface Customer {
  /** In the form `+8562055551234`. */
  phone: string;
  password: string;
  accessToken: string;
}

type Specimen = 'id-front' | 'id-back' | 'land-title';

const CODE_PATTERN = /\d{6}/;

/** Sends `body` as JSON unless it is a `FormData`, and throws on an error status. */
export async function callApi<Result>(
  customer: Customer | null,
  method: string,
  url: string,
  body?: object,
): Promise<Result> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`${API_URL}${url}`, {
    method,
    headers: {
      ...(customer && { Authorization: `Bearer ${customer.accessToken}` }),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${url} returned status=${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** The range excludes the numbers of the sample accounts. */
export function createPhoneNumber(): string {
  return `+85620${randomInt(60_000_000, 100_000_000)}`;
}

export function createDocumentNumber(): string {
  return `09-${randomInt(10_000_000, 100_000_000)}`;
}

/** Returns the bodies of the messages delivered to `recipient`, newest first. */
export async function listMessages(recipient: string): Promise<string[]> {
  const messages = await callApi<{ recipient: string; body: string }[]>(
    null,
    'GET',
    '/dev/outbox',
  );
  return messages
    .filter(message => message.recipient === recipient)
    .map(message => message.body);
}

/** Waits for a code to reach `recipient`, and returns the newest one. */
export async function receiveCode(recipient: string): Promise<string> {
  const findCode = async () =>
    (await listMessages(recipient)).join(' ').match(CODE_PATTERN)?.[0] ?? '';
  await expect.poll(findCode, { intervals: [100] }).toMatch(CODE_PATTERN);
  return findCode();
}

export async function registerCustomer(): Promise<Customer> {
  const phone = createPhoneNumber();
  const { password } = accounts;
  const notice = await callApi<PrivacyNoticeRead>(
    null,
    'GET',
    '/privacy-notice',
  );
  const { challengeId } = await callApi<ChallengeRead>(
    null,
    'POST',
    '/auth/register',
    {
      identifier: phone,
      password,
      language: 'en',
      privacyNoticeVersion: notice.version,
    },
  );
  const { accessToken } = await callApi<TokensRead>(
    null,
    'POST',
    '/auth/verify',
    { challengeId, code: await receiveCode(phone) },
  );
  return { phone, password, accessToken };
}

export async function uploadPhoto(
  customer: Customer,
  specimen: Specimen,
): Promise<string> {
  const filePath = path.join(__dirname, 'specimens', `${specimen}.jpg`);
  const form = new FormData();
  form.set('file', await openAsBlob(filePath, { type: 'image/jpeg' }));
  return (await callApi<MediaKeyRead>(customer, 'POST', '/media', form)).key;
}

export async function submitKyc(
  customer: Customer,
  fields: Partial<IndividualFields> = {},
  document: Partial<IdDocumentFields> = {},
): Promise<IndividualKycRead> {
  const body: IndividualKycUpdate = {
    kind: 'individual',
    fields: {
      fullName: 'Dao Keomany',
      dateOfBirth: '1990-05-15',
      gender: 'female',
      maritalStatus: 'married',
      address: { province: '01', district: '0103', village: 'Phonthan' },
      occupation: 'trader',
      monthlyIncome: 6_500_000,
      ...fields,
    },
    document: {
      docType: 'national_id',
      number: createDocumentNumber(),
      issueDate: '2023-03-12',
      frontKey: await uploadPhoto(customer, 'id-front'),
      backKey: await uploadPhoto(customer, 'id-back'),
      ...document,
    },
  };
  await callApi(customer, 'PUT', '/kyc', body);
  return callApi(customer, 'POST', '/kyc/submit');
}

export async function addCollateral(
  customer: Customer,
  overrides: Partial<LandCollateralCreate> = {},
): Promise<LandCollateralRead> {
  const body: LandCollateralCreate = {
    type: 'land',
    description: 'Rice field, Xaythany',
    estimatedValue: 180_000_000,
    details: { titleNumber: '0106-0482', areaSquareMeters: 3200 },
    photoKeys: overrides.photoKeys ?? [
      await uploadPhoto(customer, 'land-title'),
    ],
    ...overrides,
  };
  return callApi(customer, 'POST', '/collateral', body);
}

/** Applies for the sample Business loan. `customer` needs approved KYC. */
export async function submitApplication(
  customer: Customer,
  overrides: ApplicationUpdate = {},
): Promise<ApplicationRead & { reference: string }> {
  const products = await callApi<ProductRead[]>(customer, 'GET', '/products');
  const draft = await callApi<ApplicationRead>(
    customer,
    'POST',
    '/applications',
    {
      productId: products.find(({ nameEn }) => nameEn === 'Business loan')?.id,
      amount: 25_000_000,
      termMonths: 18,
      purposeCategory: 'working_capital',
      purposeText: 'Stock for my shop before Lao New Year.',
      ...overrides,
    },
  );
  return callApi(customer, 'POST', `/applications/${draft.id}/submit`, {
    version: draft.version,
    maxApr: draft.maxApr,
  });
}

export function getApplication(
  customer: Customer,
  id: string,
): Promise<ApplicationRead> {
  return callApi(customer, 'GET', `/applications/${id}`);
}

export function getKyc(customer: Customer): Promise<IndividualKycRead> {
  return callApi(customer, 'GET', '/kyc');
}

export function requestDeletion(
  customer: Customer,
): Promise<DeletionRequestRead> {
  return callApi(customer, 'POST', '/deletion-requests');
}
