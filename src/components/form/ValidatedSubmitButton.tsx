import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import SubmitButton, { type SubmitButtonProps } from './SubmitButton';

interface ValidatedSubmitButtonProps<
  Values extends FieldValues,
  Output,
> extends SubmitButtonProps {
  control: Control<Values, unknown, Output>;
  disabledReason: string;
}

/** Disabled until the form is valid. Subscribing here keeps the inputs from re-rendering. */
const ValidatedSubmitButton = <Values extends FieldValues, Output>({
  control,
  disabledReason,
  ...props
}: ValidatedSubmitButtonProps<Values, Output>) => {
  const { isValid } = useFormState({ control });
  return (
    <SubmitButton
      {...props}
      disabledReason={isValid ? undefined : disabledReason}
    />
  );
};

export default ValidatedSubmitButton;
