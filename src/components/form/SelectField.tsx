import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../overlays/OptionSheet';
import type { Option } from '../SegmentedControl';
import Field from './Field';
import PickerButton from './PickerButton';
import type { FieldProps } from './types';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: Option[];
  placeholder?: string;
  onChange?(): void;
}

const SelectField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  placeholder,
  onChange,
}: SelectFieldProps<Values, Output>) => {
  const { t } = useTranslation();
  const controller = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = controller;

  const handleSelect = (value: string) => {
    if (value !== field.value) {
      field.onChange(value);
      onChange?.();
    }
  };

  return (
    <Field controller={controller} label={label}>
      <PickerButton
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        isDisabled={options.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string>
          title={label}
          options={options}
          value={field.value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

export default SelectField;
