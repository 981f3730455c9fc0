import { z } from 'zod/v3';
import type { Collateral } from '../../services/api/collateral';
import { metalValues, type CollateralType } from '../../services/api/schema';
import { formatLocalPhoneNumber, formatNumber } from '../format';
import {
  parseMeasurement,
  parseWholeNumber,
  simplifyText,
} from '../typedInput';
import {
  createChoiceField,
  createIssue,
  createParsedField,
  documentNumberField,
  nameField,
  phoneField,
  positiveAmountField,
  shortTextField,
} from './fields';

export const MAX_PHOTO_COUNT = 10;
const MAX_MEASUREMENT = 999_999_999;
const MIN_MODEL_YEAR = 1950;

const EMPTY_DETAILS = {
  titleNumber: '',
  areaSquareMeters: '',
  plate: '',
  make: '',
  year: '',
  model: '',
  serial: '',
  metal: '',
  weightGrams: '',
  bank: '',
  accountLast4: '',
  employer: '',
  monthlySalary: '',
  name: '',
  expectedIncome: '',
  idNumber: '',
  phone: '',
  relation: '',
};

export type DetailName = keyof typeof EMPTY_DETAILS;

/** `details` holds the inputs of every type, so that changing the type loses none. */
export interface CollateralFormValues {
  type: CollateralType;
  description: string;
  estimatedValue: string;
  photoIds: string[];
  details: Record<DetailName, string>;
}

export const DETAIL_NAMES_BY_TYPE: {
  [Item in Collateral as Item['type']]: (keyof Item['details'])[];
} = {
  land: ['titleNumber', 'areaSquareMeters'],
  vehicle: ['plate', 'make', 'year'],
  machinery: ['model', 'serial'],
  gold_silver: ['metal', 'weightGrams'],
  deposit_account: ['bank', 'accountLast4'],
  salary: ['employer', 'monthlySalary'],
  project: ['name', 'expectedIncome'],
  guarantor: ['name', 'idNumber', 'phone', 'relation'],
};

function formatDetail(name: string, value: string | number): string {
  if (typeof value === 'number') {
    return name === 'year' ? String(value) : formatNumber(value);
  }
  return name === 'phone' ? formatLocalPhoneNumber(value) : value;
}

export function createCollateralFormValues(
  item?: Collateral,
): CollateralFormValues {
  const details = Object.entries(item?.details ?? {}).map(([name, value]) => [
    name,
    formatDetail(name, value),
  ]);
  return {
    type: item?.type ?? 'land',
    description: item?.description ?? '',
    estimatedValue: item ? formatNumber(item.estimatedValue) : '',
    photoIds: item?.photoKeys ?? [],
    details: { ...EMPTY_DETAILS, ...Object.fromEntries(details) },
  };
}

const measurementField = createParsedField(
  parseMeasurement,
  'invalid_measurement',
).refine(value => value <= MAX_MEASUREMENT, createIssue('out_of_range'));

const modelYearField = createParsedField(
  parseWholeNumber,
  'invalid_year',
).refine(
  year => year >= MIN_MODEL_YEAR && year <= new Date().getFullYear() + 1,
  createIssue('invalid_year'),
);

const last4DigitsField = createParsedField(simplifyText, 'invalid').refine(
  text => /^\d{4}$/.test(text),
  createIssue('invalid_last4'),
);

function createTypeSchema<
  Type extends CollateralType,
  Details extends z.ZodRawShape,
>(type: Type, details: Details) {
  return z.object({
    type: z.literal(type),
    description: shortTextField,
    details: z.object(details),
    estimatedValue: positiveAmountField,
    photoIds: z.array(z.string()).min(1, createIssue('photo_required')),
  });
}

export const collateralSchema = z.discriminatedUnion('type', [
  createTypeSchema('land', {
    titleNumber: documentNumberField,
    areaSquareMeters: measurementField,
  }),
  createTypeSchema('vehicle', {
    plate: documentNumberField,
    make: shortTextField,
    year: modelYearField,
  }),
  createTypeSchema('machinery', {
    model: shortTextField,
    serial: documentNumberField,
  }),
  createTypeSchema('gold_silver', {
    metal: createChoiceField(metalValues),
    weightGrams: measurementField,
  }),
  createTypeSchema('deposit_account', {
    bank: shortTextField,
    accountLast4: last4DigitsField,
  }),
  createTypeSchema('salary', {
    employer: shortTextField,
    monthlySalary: positiveAmountField,
  }),
  createTypeSchema('project', {
    name: shortTextField,
    expectedIncome: positiveAmountField,
  }),
  createTypeSchema('guarantor', {
    name: nameField,
    idNumber: documentNumberField,
    phone: phoneField,
    relation: shortTextField,
  }),
]);

export type CollateralFields = z.output<typeof collateralSchema>;
