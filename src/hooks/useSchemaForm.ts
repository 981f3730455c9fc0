import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type ResolverResult,
} from 'react-hook-form';
import type { z } from 'zod/v3';

// An error appears once typing pauses, and disappears as soon as the value is valid.
const ERROR_DELAY_MS = 900;

/** Parses the fields that one screen shows, and ignores the form's other values. */
export type FormSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

// With @hookform/resolvers, Metro bundles react-hook-form twice: as ESM and as CommonJS.
function parseValues<Values extends FieldValues, Output>(
  schema: FormSchema<Output>,
  values: Values,
): ResolverResult<Values, Output> {
  const result = schema.safeParse(values);
  if (result.success) {
    return { values: result.data, errors: {} };
  }
  const errors = {};
  for (const { path, code, message } of result.error.issues) {
    const name = path.join('.');
    set(errors, name, get(errors, name) ?? { type: code, message });
  }
  return { values: {}, errors };
}

export function useSchemaForm<
  Values extends FieldValues,
  Output extends FieldValues,
>(schema: FormSchema<Output>, defaultValues: Values) {
  return useForm<Values, unknown, Output>({
    resolver: values => parseValues(schema, values),
    // This holds for every `Values`, which TypeScript cannot prove for a type parameter.
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });
}
