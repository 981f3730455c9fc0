import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import type { FieldError, RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { isValidationKey } from '../../i18n/keys';
import { spacing } from '../../theme/dimensions';
import AppText from '../AppText';
import Row from '../layout/Row';
import { ScrollContext } from '../layout/ScrollContext';

interface FieldFrameProps extends PropsWithChildren {
  /** The result of `useController`. */
  controller: {
    field: { ref: RefCallBack };
    fieldState: { error?: FieldError };
  };
  label?: string;
  labelSuffix?: string;
  /** Shown under the control. An error message can include it as `{{hint}}`. */
  hint?: string;
  inputRef?: RefObject<TextInput | null>;
}

/** The label, hint and error around a control. The form scrolls here to show an error. */
const Field = ({
  controller,
  label,
  labelSuffix,
  hint,
  inputRef,
  children,
}: FieldFrameProps) => {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollToView = useContext(ScrollContext);
  const errorKey = controller.fieldState.error?.message;
  const error =
    errorKey &&
    t(`validation.${isValidationKey(errorKey) ? errorKey : 'invalid'}`, {
      hint,
    });
  useAnnouncement(error);

  const scrollToField = () => {
    if (viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  };

  useImperativeHandle(controller.field.ref, () => ({
    focus() {
      inputRef?.current?.focus();
      scrollToField();
    },
  }));

  // The keyboard shrinks the scroll view, which can leave the input or its error under the footer.
  const handleKeyboardShow = useEffectEvent(() => {
    if (inputRef?.current?.isFocused()) {
      scrollToField();
    }
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShow(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <View ref={viewRef} style={styles.field}>
      {label !== undefined && (
        <Row justify="space-between">
          <AppText variant="label">{label}</AppText>
          {labelSuffix !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {labelSuffix}
            </AppText>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { maxWidth: '100%', gap: spacing.xs },
});

export default Field;
