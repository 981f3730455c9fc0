import { z } from 'zod/v3';
import {
  purposeCategoryValues,
  type ApplicationRead,
  type ProductRead,
} from '../../services/api/schema';
import { formatNumber } from '../format';
import { countCodePoints, parseAmount } from '../typedInput';
import {
  createChoiceField,
  createIssue,
  createOptionalField,
  createParsedField,
  textField,
} from './fields';

export const MAX_COLLATERAL_COUNT = 10;
const DEFAULT_TERM_MONTHS = 12;

export interface ApplicationFormValues {
  productId: string;
  amount: string;
  termMonths: number;
  purposeCategory: string;
  purposeText: string;
  collateralIds: string[];
}

export function clampTerm(termMonths: number, product: ProductRead): number {
  return Math.min(
    Math.max(termMonths, product.minTermMonths),
    product.maxTermMonths,
  );
}

export function createEmptyApplicationValues(
  product: ProductRead,
): ApplicationFormValues {
  return {
    productId: product.id,
    amount: '',
    termMonths: clampTerm(DEFAULT_TERM_MONTHS, product),
    purposeCategory: '',
    purposeText: '',
    collateralIds: [],
  };
}

export function createApplicationFormValues(
  application: ApplicationRead,
): ApplicationFormValues {
  return {
    productId: application.productId,
    amount: application.amount === null ? '' : formatNumber(application.amount),
    termMonths: application.termMonths ?? DEFAULT_TERM_MONTHS,
    purposeCategory: application.purposeCategory ?? '',
    purposeText: application.purposeText ?? '',
    collateralIds: application.collateralIds,
  };
}

export function createLoanAmountField(product: ProductRead) {
  return createParsedField(parseAmount, 'invalid_amount').refine(
    amount => amount >= product.minAmount && amount <= product.maxAmount,
    createIssue('amount_out_of_range'),
  );
}

const purposeTextField = textField.refine(
  text => countCodePoints(text) <= 500,
  createIssue('over_500_characters'),
);

export const collateralChoiceSchema = z.object({
  collateralIds: z.array(z.string()),
});

export function createApplicationSchema(product: ProductRead) {
  return collateralChoiceSchema.extend({
    productId: z.string(),
    amount: createLoanAmountField(product),
    termMonths: z
      .number()
      .refine(
        term => term === clampTerm(term, product),
        createIssue('out_of_range'),
      ),
    purposeCategory: createChoiceField(purposeCategoryValues),
    purposeText: purposeTextField.refine(
      text => countCodePoints(text) >= 10,
      createIssue('under_10_characters'),
    ),
  });
}

/** What the server accepts as a draft: empty fields, but no invalid ones. */
export function createApplicationDraftSchema(product: ProductRead) {
  const schema = createApplicationSchema(product);
  return schema.extend({
    amount: createOptionalField(schema.shape.amount),
    purposeCategory: createOptionalField(schema.shape.purposeCategory),
    purposeText: createOptionalField(purposeTextField),
  });
}

export type ApplicationFields = z.output<
  ReturnType<typeof createApplicationSchema>
>;

export const declarationSchema = z.object({
  isDeclared: z.boolean().refine(Boolean, createIssue('declaration_required')),
});
