import { useTranslation } from 'react-i18next';
import FormCard from '../../components/form/FormCard';
import IdentifierField from '../../components/form/IdentifierField';
import SubmitButton from '../../components/form/SubmitButton';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import { useIdentifier } from '../../hooks/useAuthentication';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import {
  createIdentifierInput,
  forgotPasswordSchema,
} from '../../utils/forms/authForms';

const ForgotPasswordScreen = ({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const storedIdentifier = useIdentifier();
  const form = useSchemaForm(forgotPasswordSchema, {
    identifier:
      route.params?.identifier ?? createIdentifierInput(storedIdentifier),
  });
  const submission = useFormSubmit(
    form,
    ({ identifier }) => authentication.startPasswordReset(identifier),
    () => navigation.navigate('ResetPassword'),
  );

  return (
    <Screen
      header={<Header />}
      isBusy={submission.isPending}
      footer={
        <SubmitButton submission={submission} label={t('auth.sendCode')} />
      }
    >
      <PageTitle
        title={t('forgotPassword.title')}
        subtitle={t('forgotPassword.subtitle')}
      />
      <FormCard>
        <IdentifierField
          control={form.control}
          name="identifier"
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
    </Screen>
  );
};

export default ForgotPasswordScreen;
