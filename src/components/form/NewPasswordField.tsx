import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { PASSWORD_RULES } from '../../utils/forms/authForms';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../layout/Row';
import PasswordField from './PasswordField';
import type { TextFieldProps } from './TextField';

const NewPasswordField = <Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) => {
  const { t } = useTranslation();
  const password = useWatch({ control: props.control, name: props.name });

  return (
    <View style={styles.field}>
      <PasswordField {...props} autoComplete="new-password" />
      <Row canWrap>
        {PASSWORD_RULES.map(rule => {
          const isMet = rule.isMet(password);
          const color = isMet ? 'success' : 'textSecondary';
          return (
            <Row key={rule.name} gap="xs">
              <Icon
                name={isMet ? 'check-circle' : 'circle-outline'}
                size={16}
                color={color}
              />
              <AppText variant="caption" color={color}>
                {t(`auth.passwordRules.${rule.name}`)}
              </AppText>
            </Row>
          );
        })}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});

export default NewPasswordField;
