import type { z } from 'zod/v3';

/** Returns the first message for each invalid path of `values`, as a form shows them. */
export function getFieldErrors(schema: z.ZodTypeAny, values: object) {
  const errors: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ??
    []) {
    errors[path.join('.')] ??= message;
  }
  return errors;
}
