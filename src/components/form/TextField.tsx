import { useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import Field from './Field';
import Input, { type InputProps } from './Input';
import type { FieldProps } from './types';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputProps {
  hint?: string;
  formatEdit?(text: string, previousText: string): string;
}

const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  formatEdit = text => text,
  ...inputProps
}: TextFieldProps<Values, Output>) => {
  const controller = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const { field, fieldState } = controller;

  return (
    <Field
      controller={controller}
      label={label}
      hint={hint}
      inputRef={inputRef}
    >
      <Input
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={field.value}
        onChangeText={text => field.onChange(formatEdit(text, field.value))}
      />
    </Field>
  );
};

export default TextField;
