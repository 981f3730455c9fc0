import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError } from '../services/api/ApiError';

export interface Submission {
  isPending: boolean;
  /** A failure that no field shows. */
  error: Error | null;
  submitForm(): void;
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

  /** Returns the server's errors for the fields that this screen shows. */
  function getFieldErrors(error: Error | null, output: Output | undefined) {
    const fields = error instanceof ApiError ? error.details.fields : null;
    return Object.entries<string>(fields ?? {}).filter(
      (entry): entry is [FieldPath<Values>, string] =>
        output !== undefined && entry[0] in output,
    );
  }

  const mutation = useMutation({
    mutationFn: (output: Output) => send(output),
    onError(error, output) {
      for (const [name, message] of getFieldErrors(error, output)) {
        form.setError(name, { message }, { shouldFocus: true });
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
