import { z } from 'zod/v3';
import type { Kyc } from '../../services/api/kyc';
import {
  businessTypeValues,
  genderValues,
  maritalStatusValues,
  occupationValues,
  type DocumentType,
} from '../../services/api/schema';
import { addYears, getToday } from '../calendarDate';
import { formatLocalPhoneNumber, formatNumber } from '../format';
import {
  amountField,
  createChoiceField,
  createIssue,
  createOptionalField,
  documentNumberField,
  nameField,
  phoneField,
  shortTextField,
  textField,
} from './fields';

const MIN_AGE_YEARS = 18;

const EMPTY_TEXT_VALUES = {
  fullName: '',
  dateOfBirth: '',
  gender: '',
  maritalStatus: '',
  occupation: '',
  monthlyIncome: '',
  contactPhone: '',
  businessName: '',
  registrationNumber: '',
  businessType: '',
  ownerName: '',
  phone: '',
  monthlyRevenue: '',
  province: '',
  district: '',
  village: '',
  number: '',
  issueDate: '',
  expiryDate: '',
  frontPhotoId: '',
  backPhotoId: '',
};

export type KycFormValues = typeof EMPTY_TEXT_VALUES & {
  kind: Kyc['kind'];
  docType: DocumentType;
};

export function createKycFormValues(kyc: Kyc | null): KycFormValues {
  if (!kyc) {
    return { ...EMPTY_TEXT_VALUES, kind: 'individual', docType: 'national_id' };
  }
  const { address, ...fields } = kyc.fields;
  const { frontKey, backKey, expiryDate, ...document } = kyc.document;
  const isIndividual = kyc.kind === 'individual';
  return {
    ...EMPTY_TEXT_VALUES,
    ...fields,
    ...address,
    ...document,
    kind: kyc.kind,
    monthlyIncome: isIndividual ? formatNumber(kyc.fields.monthlyIncome) : '',
    contactPhone: isIndividual
      ? formatLocalPhoneNumber(kyc.fields.contactPhone ?? '')
      : '',
    monthlyRevenue: isIndividual ? '' : formatNumber(kyc.fields.monthlyRevenue),
    phone: isIndividual ? '' : formatLocalPhoneNumber(kyc.fields.phone),
    expiryDate: expiryDate ?? '',
    frontPhotoId: frontKey,
    backPhotoId: backKey ?? '',
  };
}

const addressSchema = z.object({
  province: textField,
  district: textField,
  village: shortTextField,
});

function nestAddress<Values extends z.output<typeof addressSchema>>({
  province,
  district,
  village,
  ...fields
}: Values) {
  return { ...fields, address: { province, district, village } };
}

const individualSchema = addressSchema
  .extend({
    fullName: nameField,
    dateOfBirth: textField.refine(
      date => date <= addYears(getToday(), -MIN_AGE_YEARS),
      createIssue('underage'),
    ),
    gender: createChoiceField(genderValues),
    maritalStatus: createChoiceField(maritalStatusValues),
    occupation: createChoiceField(occupationValues),
    monthlyIncome: amountField,
    contactPhone: createOptionalField(phoneField),
  })
  .transform(values => ({
    kind: 'individual' as const,
    fields: nestAddress(values),
  }));

const businessSchema = addressSchema
  .extend({
    businessName: shortTextField,
    registrationNumber: documentNumberField,
    businessType: createChoiceField(businessTypeValues),
    ownerName: nameField,
    phone: phoneField,
    monthlyRevenue: amountField,
  })
  .transform(values => ({
    kind: 'business' as const,
    fields: nestAddress(values),
  }));

export type KycDetails = z.output<
  typeof individualSchema | typeof businessSchema
>;

export function getKycDetailsSchema(
  kind: Kyc['kind'],
): z.ZodType<KycDetails, z.ZodTypeDef, unknown> {
  return kind === 'individual' ? individualSchema : businessSchema;
}

export const kycKindSchema = z.object({
  kind: z.enum(['individual', 'business']),
});

const expiryDateField = textField.refine(
  date => date >= getToday(),
  createIssue('document_expired'),
);

const documentSchema = z.object({
  number: documentNumberField,
  issueDate: textField.refine(
    date => date <= getToday(),
    createIssue('date_in_future'),
  ),
  expiryDate: createOptionalField(expiryDateField),
  frontPhotoId: z.string().min(1, createIssue('front_photo_required')),
  backPhotoId: createOptionalField(z.string()),
});

export const idDocumentSchema = z.discriminatedUnion('docType', [
  documentSchema.extend({
    docType: z.literal('national_id'),
    backPhotoId: z.string().min(1, createIssue('back_photo_required')),
  }),
  documentSchema.extend({
    docType: z.literal('passport'),
    expiryDate: expiryDateField,
    backPhotoId: z.string().transform(() => null),
  }),
  documentSchema.extend({ docType: z.literal('family_book') }),
]);

export type IdDocument = z.output<typeof idDocumentSchema>;
