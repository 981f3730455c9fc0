import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/dimensions';
import { typography, type TextVariant } from '../../theme/typography';
import AppText from '../AppText';
import Icon from '../Icon';
import InputBox from './InputBox';

export interface InputProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  prefix?: ReactNode;
  suffix?: ReactNode;
  unit?: string;
  isInvalid?: boolean;
  /** Turns the return key into Next. */
  onNext?(): void;
}

const Input = ({
  variant = 'input',
  prefix,
  suffix,
  unit,
  isInvalid,
  onNext,
  onChangeText,
  ...props
}: InputProps) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { lock } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  // iOS misplaces the text of a single-line input that has a line height.
  const { lineHeight, ...font } = typography[variant];

  const handleChangeText = (text: string) => {
    // Typing emits no touch event.
    lock.recordActivity();
    onChangeText?.(text);
  };

  return (
    <InputBox isFocused={isFocused} isInvalid={isInvalid}>
      {prefix}
      <TextInput
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        returnKeyType={onNext ? 'next' : 'done'}
        inputAccessoryViewButtonLabel={t(
          onNext ? 'common.next' : 'common.done',
        )}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onNext}
        {...props}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          font,
          { color: colors.text },
          props.multiline && [styles.multiline, { lineHeight }],
        ]}
      />
      {isInvalid && !suffix && !unit && (
        <Icon name="alert-circle" size={20} color="danger" />
      )}
      {unit !== undefined && (
        <AppText variant="input" color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {suffix}
    </InputBox>
  );
};

const styles = StyleSheet.create({
  // InputBox draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 108,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0 },
});

export default Input;
