import { z } from 'zod/v3';
import { formatLocalPhoneNumber } from '../format';
import {
  countCodePoints,
  extractDigits,
  hasLetter,
  parseEmail,
} from '../typedInput';
import { createIssue, createParsedField, phoneField } from './fields';

export const CODE_LENGTH = 6;

export const PASSWORD_RULES = [
  {
    name: 'length',
    isMet: (password: string) => countCodePoints(password) >= 8,
  },
  { name: 'letter', isMet: hasLetter },
  {
    name: 'digit',
    isMet: (password: string) => extractDigits(password) !== '',
  },
] as const;

/** Keeps both inputs, so that switching between phone and email loses neither. */
export interface IdentifierInput {
  method: 'phone' | 'email';
  phone: string;
  email: string;
}

export function createIdentifierInput(
  identifier: string | null,
): IdentifierInput {
  return identifier?.includes('@')
    ? { method: 'email', phone: '', email: identifier }
    : {
        method: 'phone',
        phone: formatLocalPhoneNumber(identifier ?? ''),
        email: '',
      };
}

const emailField = createParsedField(parseEmail, 'invalid_email');

const identifierField = z
  .custom<IdentifierInput>()
  .transform((input, context) => {
    const field = input.method === 'phone' ? phoneField : emailField;
    const result = field.safeParse(input[input.method]);
    result.error?.issues.forEach(context.addIssue);
    return result.data ?? z.NEVER;
  });

const passwordField = z.string().min(1, createIssue('required'));

const newPasswordField = passwordField
  .refine(
    password => PASSWORD_RULES.every(rule => rule.isMet(password)),
    createIssue('weak_password'),
  )
  .refine(
    password => countCodePoints(password) <= 128,
    createIssue('too_long'),
  );

const codeField = z
  .string()
  .length(CODE_LENGTH, createIssue('incomplete_code'));

export const registrationSchema = z.object({
  identifier: identifierField,
  password: newPasswordField,
  isPrivacyAccepted: z
    .boolean()
    .refine(Boolean, createIssue('privacy_required')),
});

export const signInSchema = z.object({
  identifier: identifierField,
  password: passwordField,
});

export const forgotPasswordSchema = z.object({ identifier: identifierField });

export const codeSchema = z.object({ code: codeField });

export const passwordResetSchema = z.object({
  code: codeField,
  newPassword: newPasswordField,
});

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});

export const unlockSchema = z.object({ password: passwordField });
