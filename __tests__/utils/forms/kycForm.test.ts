import {
  createKycFormValues,
  getKycDetailsSchema,
  idDocumentSchema,
} from '../../../src/utils/forms/kycForm';
import { getFieldErrors } from '../../support/getFieldErrors';
import { buildBusinessKyc, buildKyc } from '../../support/server/records';
import { installFakeClock } from '../../support/time';

// Today is 2027-01-08.
beforeEach(installFakeClock);

it.each([buildKyc(), buildBusinessKyc()])(
  'parses the form values of kind=$kind back to the stored fields',
  kyc => {
    const details = getKycDetailsSchema(kyc.kind).parse(
      createKycFormValues(kyc),
    );

    expect(details).toEqual({ kind: kyc.kind, fields: kyc.fields });
  },
);

describe('individual', () => {
  const schema = getKycDetailsSchema('individual');
  const values = createKycFormValues(buildKyc());

  it.each([
    ['an applicant who is 18 today', { dateOfBirth: '2009-01-08' }],
    ['a name of one Lao word', { fullName: 'ນ້ອຍ' }],
    ['an income of zero', { monthlyIncome: '0' }],
    ['a contact phone', { contactPhone: '30 555 1234' }],
  ])('accepts %s', (_case, changes) => {
    expect(getFieldErrors(schema, { ...values, ...changes })).toEqual({});
  });

  it.each([
    'fullName',
    'dateOfBirth',
    'gender',
    'maritalStatus',
    'province',
    'district',
    'village',
    'occupation',
    'monthlyIncome',
  ])('requires %s', name => {
    expect(getFieldErrors(schema, { ...values, [name]: '' })).toEqual({
      [name]: 'required',
    });
  });

  it.each([
    ['dateOfBirth', 'underage', '2009-01-09'],
    ['fullName', 'invalid_name', '123'],
    ['village', 'required', ' \u200b '],
    ['village', 'over_100_characters', 'ກ'.repeat(101)],
    ['monthlyIncome', 'amount_too_large', '1,000,000,000,000'],
    ['contactPhone', 'invalid_phone', '12345'],
  ])('reports %s as %s', (name, message, value) => {
    expect(getFieldErrors(schema, { ...values, [name]: value })).toEqual({
      [name]: message,
    });
  });
});

describe('business', () => {
  const schema = getKycDetailsSchema('business');
  const values = createKycFormValues(buildBusinessKyc());

  it.each([
    'businessName',
    'registrationNumber',
    'businessType',
    'province',
    'district',
    'village',
    'ownerName',
    'phone',
    'monthlyRevenue',
  ])('requires %s', name => {
    expect(getFieldErrors(schema, { ...values, [name]: '' })).toEqual({
      [name]: 'required',
    });
  });

  it.each([
    ['registrationNumber', 'over_32_characters', '1'.repeat(33)],
    ['ownerName', 'invalid_name', '.'],
    ['phone', 'invalid_phone', '20 555 1234'],
    ['monthlyRevenue', 'invalid_amount', '5.5'],
  ])('reports %s as %s', (name, message, value) => {
    expect(getFieldErrors(schema, { ...values, [name]: value })).toEqual({
      [name]: message,
    });
  });
});

describe('idDocumentSchema', () => {
  const values = createKycFormValues(buildKyc());

  it.each([
    ['a National ID without an expiry date', { expiryDate: '' }],
    [
      'a family book with one page',
      { docType: 'family_book', backPhotoId: '' },
    ],
    [
      'a passport with the front only',
      { docType: 'passport', expiryDate: '2030-01-01', backPhotoId: '' },
    ],
    ['a document issued today', { issueDate: '2027-01-08' }],
    ['a document that expires today', { expiryDate: '2027-01-08' }],
    ['a number of 32 characters', { number: 'A'.repeat(32) }],
  ])('accepts %s', (_case, changes) => {
    expect(getFieldErrors(idDocumentSchema, { ...values, ...changes })).toEqual(
      {},
    );
  });

  it.each([
    [{ frontPhotoId: '' }, { frontPhotoId: 'front_photo_required' }],
    [{ backPhotoId: '' }, { backPhotoId: 'back_photo_required' }],
    [{ docType: 'passport', expiryDate: '' }, { expiryDate: 'required' }],
    [{ issueDate: '2027-01-09' }, { issueDate: 'date_in_future' }],
    [{ expiryDate: '2027-01-07' }, { expiryDate: 'document_expired' }],
    [{ number: '' }, { number: 'required' }],
    [{ number: 'A'.repeat(33) }, { number: 'over_32_characters' }],
  ])('reports %j as %j', (changes, expectedErrors) => {
    expect(getFieldErrors(idDocumentSchema, { ...values, ...changes })).toEqual(
      expectedErrors,
    );
  });

  it('omits a back photo that was added before choosing a passport', () => {
    const passport = {
      ...values,
      docType: 'passport',
      expiryDate: '2030-01-01',
    };

    expect(idDocumentSchema.parse(passport).backPhotoId).toBeNull();
  });
});
