import {
  createApplicationDraftSchema,
  createApplicationSchema,
  createEmptyApplicationValues,
} from '../../../src/utils/forms/applicationForm';
import { APPLICATION_VALUES } from '../../support/drafts';
import { getFieldErrors } from '../../support/getFieldErrors';
import { buildProduct } from '../../support/server/records';

const PRODUCT = buildProduct({
  minAmount: 1_000_000,
  maxAmount: 100_000_000,
  minTermMonths: 6,
  maxTermMonths: 36,
});

describe('createApplicationSchema', () => {
  const schema = createApplicationSchema(PRODUCT);

  it.each([
    ['the minimum amount', { amount: '1,000,000' }],
    ['the maximum amount', { amount: '100,000,000' }],
    ['the minimum term', { termMonths: 6 }],
    ['the maximum term', { termMonths: 36 }],
    ['a purpose of 10 code points', { purposeText: 'ກ'.repeat(10) }],
    ['a purpose of 500 code points', { purposeText: '🌾'.repeat(500) }],
  ])('accepts %s', (_boundary, changes) => {
    expect(
      getFieldErrors(schema, { ...APPLICATION_VALUES, ...changes }),
    ).toEqual({});
  });

  it.each([
    ['amount', 'required', ''],
    ['amount', 'invalid_amount', '5.5'],
    ['amount', 'amount_out_of_range', '999,999'],
    ['amount', 'amount_out_of_range', '100,000,001'],
    ['termMonths', 'out_of_range', 5],
    ['termMonths', 'out_of_range', 37],
    ['purposeCategory', 'required', ''],
    ['purposeText', 'under_10_characters', ' 123456789 '],
    ['purposeText', 'over_500_characters', 'ກ'.repeat(501)],
  ])('reports %s as %s (case %#)', (name, message, value) => {
    expect(
      getFieldErrors(schema, { ...APPLICATION_VALUES, [name]: value }),
    ).toEqual({ [name]: message });
  });
});

describe('createApplicationDraftSchema', () => {
  const schema = createApplicationDraftSchema(PRODUCT);

  it('gives null for empty fields', () => {
    expect(schema.parse(createEmptyApplicationValues(PRODUCT))).toMatchObject({
      amount: null,
      purposeCategory: null,
      purposeText: null,
    });
  });

  it('refuses an amount that is present and out of range', () => {
    expect(
      getFieldErrors(schema, { ...APPLICATION_VALUES, amount: '5' }),
    ).toEqual({ amount: 'amount_out_of_range' });
  });
});

it("createEmptyApplicationValues starts with a term in the product's range", () => {
  expect(
    createEmptyApplicationValues(buildProduct({ maxTermMonths: 9 })).termMonths,
  ).toBe(9);
});
