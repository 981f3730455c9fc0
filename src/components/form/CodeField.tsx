import { useRef } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/dimensions';
import { CODE_LENGTH } from '../../utils/forms/authForms';
import { extractDigits } from '../../utils/typedInput';
import AppText from '../AppText';
import Row from '../layout/Row';
import Field from './Field';
import type { FieldProps } from './types';

/** One invisible input over six boxes, so that paste and one-time-code autofill work. */
const CodeField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) => {
  const { colors } = useTheme();
  const controller = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  const code: string = controller.field.value;
  // People pause between digits to read the message, so an incomplete code is not an error yet.
  const error = controller.formState.isSubmitted
    ? controller.fieldState.error
    : undefined;

  return (
    <Field
      controller={{ ...controller, fieldState: { error } }}
      inputRef={inputRef}
    >
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const isNext = index === code.length;
            const borderColor = isNext ? colors.primary : colors.inputBorder;
            return (
              <View
                key={index}
                style={[
                  styles.box,
                  isNext && styles.nextBox,
                  { backgroundColor: colors.surface, borderColor },
                ]}
              >
                <AppText variant="title" maxFontSizeMultiplier={1.3}>
                  {code[index]}
                </AppText>
              </View>
            );
          })}
        </Row>
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={text =>
            controller.field.onChange(extractDigits(text).slice(0, CODE_LENGTH))
          }
          style={styles.input}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  nextBox: { borderWidth: 2 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});

export default CodeField;
