import type { FieldValues } from 'react-hook-form';
import PhonePrefix from './PhonePrefix';
import TextField, { type TextFieldProps } from './TextField';

const PhoneField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) => (
  <TextField
    autoComplete="tel"
    {...props}
    inputMode="tel"
    prefix={<PhonePrefix />}
  />
);

export default PhoneField;
