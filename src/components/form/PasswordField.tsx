import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../IconButton';
import TextField, { type TextFieldProps } from './TextField';

const PasswordField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      autoComplete="current-password"
      {...props}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      suffix={
        <View style={styles.toggle}>
          <IconButton
            variant="plain"
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  toggle: { marginRight: -10 },
});

export default PasswordField;
