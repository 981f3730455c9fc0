import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import FormCard from '../../components/form/FormCard';
import IdentifierField from '../../components/form/IdentifierField';
import PasswordField from '../../components/form/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import { useIdentifier } from '../../hooks/useAuthentication';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import {
  createIdentifierInput,
  signInSchema,
} from '../../utils/forms/authForms';

const SignInScreen = ({ navigation, route }: ScreenProps<'SignIn'>) => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const expiredIdentifier = useIdentifier();
  const form = useSchemaForm(signInSchema, {
    identifier: createIdentifierInput(
      route.params?.verifiedIdentifier ?? expiredIdentifier,
    ),
    password: '',
  });
  const submission = useFormSubmit(form, authentication.signIn);

  return (
    <Screen
      header={<Header />}
      isBusy={submission.isPending}
      footer={<SubmitButton submission={submission} label={t('auth.signIn')} />}
    >
      <PageTitle title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
      {route.params ? (
        <Notice
          tone="success"
          icon="check-circle-outline"
          message={t('errors.challenge_completed')}
        />
      ) : (
        expiredIdentifier !== null && <Notice message={t('signIn.expired')} />
      )}
      <FormCard>
        <IdentifierField
          control={form.control}
          name="identifier"
          onNext={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
      <View>
        <Button
          isCompact
          variant="link"
          label={t('auth.forgotPassword')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              identifier: form.getValues('identifier'),
            })
          }
        />
        <Button
          isCompact
          variant="link"
          label={t('signIn.registerInstead')}
          onPress={() => navigation.replace('Register')}
        />
      </View>
    </Screen>
  );
};

export default SignInScreen;
