import { useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { IdentifierInput } from '../../utils/forms/authForms';
import SegmentedControl from '../SegmentedControl';
import Field from './Field';
import Input, { type InputProps } from './Input';
import PhonePrefix from './PhonePrefix';
import type { FieldProps } from './types';

const METHODS = ['phone', 'email'] as const;

interface IdentifierFieldProps<Values extends FieldValues, Output>
  extends
    Omit<FieldProps<Values, Output>, 'label'>,
    Pick<InputProps, 'onNext' | 'onSubmitEditing'> {}

/** A phone number or an email address. The field's value is an `IdentifierInput`. */
const IdentifierField = <Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: IdentifierFieldProps<Values, Output>) => {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const identifier: IdentifierInput = field.value;
  const { method } = identifier;
  const inputType = method === 'phone' ? 'tel' : 'email';
  const label = t(`auth.identifierLabel.${method}`);
  // Switching the method is a change, but not a reason to report the empty input.
  const error =
    identifier[method] !== '' || formState.isSubmitted
      ? fieldState.error
      : undefined;

  return (
    <>
      <SegmentedControl
        label={t('auth.method')}
        options={METHODS.map(value => ({
          value,
          label: t(`auth.methods.${value}`),
        }))}
        value={method}
        onChange={value => field.onChange({ ...identifier, method: value })}
      />
      <Field
        controller={{ field, fieldState: { error } }}
        label={label}
        inputRef={inputRef}
      >
        <Input
          key={method}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          inputMode={inputType}
          autoComplete={inputType}
          autoCapitalize="none"
          prefix={method === 'phone' && <PhonePrefix />}
          isInvalid={error !== undefined}
          value={identifier[method]}
          onChangeText={text =>
            field.onChange({ ...identifier, [method]: text })
          }
        />
      </Field>
    </>
  );
};

export default IdentifierField;
