import type { FieldValues } from 'react-hook-form';
import { regroupAmount } from '../../utils/amountInput';
import TextField, { type TextFieldProps } from './TextField';

const AmountField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) => (
  <TextField
    {...props}
    inputMode="numeric"
    unit="LAK"
    formatEdit={regroupAmount}
  />
);

export default AmountField;
