import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError } from '../services/api/ApiError';

export interface Submission {
  isPending: boolean;
  /** A failure that no field shows. */
  error: Error | null;
  submitForm(): void;
}

/** The server names a field by the last segment of its path: `plate` for `details.plate`. */
function findFieldPath(output: FieldValues, name: string): string | undefined {
  const paths = [name, ...Object.keys(output).map(key => `${key}.${name}`)];
  return paths.find(path => get(output, path) !== undefined);
}

/** Returns the server's errors for the fields of `output`, which are those on screen. */
function getFieldErrors(error: Error | null, output: FieldValues = {}) {
  const fields = error instanceof ApiError ? error.details.fields : null;
  return Object.entries<string>(fields ?? {}).flatMap(([name, message]) => {
    const path = findFieldPath(output, name);
    return path ? [{ path, message }] : [];
  });
}

/** Validates `form` and sends its output, one request at a time. A failure keeps the input. */
export function useFormSubmit<
  Values extends FieldValues,
  Output extends FieldValues,
>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (output: Output) => Promise<void>,
  onSuccess?: () => void,
): Submission {
  // A ref, because a second press can arrive before the render that shows `isPending`.
  const isSending = useRef(false);

  const mutation = useMutation({
    mutationFn: (output: Output) => send(output),
    onError(error, output) {
      for (const { path, message } of getFieldErrors(error, output)) {
        // The schemas that are submitted keep each value at the path of its input.
        form.setError(
          path as FieldPath<Values>,
          { message },
          { shouldFocus: true },
        );
      }
    },
    onSettled() {
      isSending.current = false;
    },
  });

  const submitForm = () =>
    form.handleSubmit(output => {
      if (!isSending.current) {
        isSending.current = true;
        Keyboard.dismiss();
        mutation.mutate(output, { onSuccess });
      }
    })();

  const isShownInline =
    getFieldErrors(mutation.error, mutation.variables).length > 0;
  return {
    isPending: mutation.isPending,
    error: isShownInline ? null : mutation.error,
    submitForm,
  };
}
