import { useController, type FieldValues } from 'react-hook-form';
import SegmentedControl, { type Option } from '../SegmentedControl';
import Field from './Field';
import type { FieldProps } from './types';

interface SegmentedFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: Option[];
  onChange?(): void;
}

const SegmentedField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  onChange,
}: SegmentedFieldProps<Values, Output>) => {
  const controller = useController({ control, name });

  const handleChange = (value: string) => {
    controller.field.onChange(value);
    onChange?.();
  };

  return (
    <Field controller={controller} label={label}>
      <SegmentedControl<string>
        label={label}
        options={options}
        value={controller.field.value}
        onChange={handleChange}
      />
    </Field>
  );
};

export default SegmentedField;
