import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CheckboxField from '../../components/form/CheckboxField';
import FormCard from '../../components/form/FormCard';
import IdentifierField from '../../components/form/IdentifierField';
import NewPasswordField from '../../components/form/NewPasswordField';
import ValidatedSubmitButton from '../../components/form/ValidatedSubmitButton';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { useStartRegistration } from '../../hooks/useAuthentication';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import {
  createIdentifierInput,
  registrationSchema,
} from '../../utils/forms/authForms';

const RegisterScreen = ({ navigation }: ScreenProps<'Register'>) => {
  const { t } = useTranslation();
  const form = useSchemaForm(registrationSchema, {
    identifier: createIdentifierInput(null),
    password: '',
    isPrivacyAccepted: false,
  });
  const submission = useFormSubmit(form, useStartRegistration(), () =>
    navigation.navigate('VerifyCode'),
  );
  const { control } = form;

  return (
    <Screen
      header={<Header />}
      isBusy={submission.isPending}
      footer={
        <ValidatedSubmitButton
          control={control}
          submission={submission}
          label={t('auth.sendCode')}
          disabledReason={t('register.disabledReason')}
        />
      }
    >
      <PageTitle
        title={t('register.title')}
        subtitle={t('register.subtitle')}
      />
      <FormCard>
        <IdentifierField
          control={control}
          name="identifier"
          onNext={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('auth.password')}
        />
        <Row justify="space-between" canWrap>
          <CheckboxField
            control={control}
            name="isPrivacyAccepted"
            label={t('register.acceptPrivacy')}
          />
          <Button
            isCompact
            variant="link"
            label={t('register.read')}
            accessibilityLabel={t('register.readPrivacy')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </Row>
      </FormCard>
      <Button
        isCompact
        variant="link"
        label={t('register.signInInstead')}
        onPress={() => navigation.replace('SignIn')}
      />
    </Screen>
  );
};

export default RegisterScreen;
