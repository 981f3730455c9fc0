import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod/v3';

// An error appears once typing pauses, and disappears as soon as the value is valid.
const ERROR_DELAY_MS = 900;

/** Parses the fields that one screen shows, and ignores the form's other values. */
export type FormSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export function useSchemaForm<
  Values extends FieldValues,
  Output extends FieldValues,
>(schema: FormSchema<Output>, defaultValues: Values) {
  // Both assertions hold for every `Values`, which TypeScript cannot prove for a type parameter.
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(
      schema as z.ZodType<Output, z.ZodTypeDef & { typeName: string }, Values>,
    ),
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
}
