import { z } from 'zod/v3';
import type { ValidationKey } from '../../i18n/keys';
import {
  countCodePoints,
  normalizeText,
  parseAmount,
  parseName,
  parsePhoneNumber,
  simplifyText,
} from '../typedInput';

const MAX_AMOUNT = 999_999_999_999;

/** Type-checks a zod message as a key of the `validation` translations. */
export function createIssue(message: ValidationKey) {
  return { message };
}

/** A required text input whose value is the result of `parse`. */
export function createParsedField<Value>(
  parse: (text: string) => Value | null,
  message: ValidationKey,
) {
  return z.string().transform((text, context) => {
    const isEmpty = simplifyText(text) === '';
    const value = isEmpty ? null : parse(text);
    if (value === null) {
      context.addIssue({
        ...createIssue(isEmpty ? 'required' : message),
        code: 'custom',
        fatal: true,
      });
      return z.NEVER;
    }
    return value;
  });
}

/** An input that gives null when it is empty. */
export function createOptionalField<Value>(
  field: z.ZodType<Value, z.ZodTypeDef, string>,
) {
  return z
    .string()
    .transform(text => (simplifyText(text) === '' ? null : text))
    .pipe(field.nullable());
}

export function createChoiceField<Value extends string>(
  values: readonly Value[],
) {
  return createParsedField(
    text => values.find(value => value === text) ?? null,
    'required',
  );
}

function hasMaxLength(maxLength: number) {
  return (text: string) => countCodePoints(text) <= maxLength;
}

export const textField = createParsedField(normalizeText, 'invalid');

export const shortTextField = textField.refine(
  hasMaxLength(100),
  createIssue('over_100_characters'),
);

export const nameField = createParsedField(parseName, 'invalid_name').pipe(
  shortTextField,
);

export const documentNumberField = createParsedField(
  simplifyText,
  'invalid',
).refine(hasMaxLength(32), createIssue('over_32_characters'));

export const phoneField = createParsedField(parsePhoneNumber, 'invalid_phone');

export const amountField = createParsedField(
  parseAmount,
  'invalid_amount',
).refine(amount => amount <= MAX_AMOUNT, createIssue('amount_too_large'));

export const positiveAmountField = amountField.refine(
  amount => amount > 0,
  createIssue('amount_zero'),
);
