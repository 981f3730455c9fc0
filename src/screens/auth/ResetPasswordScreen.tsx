import { useTranslation } from 'react-i18next';
import CodeField from '../../components/form/CodeField';
import NewPasswordField from '../../components/form/NewPasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import { useChallenge } from '../../hooks/useAuthentication';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { passwordResetSchema } from '../../utils/forms/authForms';
import CodeHeading from './CodeHeading';
import ResendCode from './ResendCode';

const ResetPasswordScreen = () => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { challenge, handleAnswerError } = useChallenge();
  const form = useSchemaForm(passwordResetSchema, {
    code: '',
    newPassword: '',
  });
  const submission = useFormSubmit(form, ({ code, newPassword }) =>
    authentication
      .completePasswordReset(challenge, code, newPassword)
      .catch(handleAnswerError),
  );

  return (
    <Screen
      header={<Header />}
      isBusy={submission.isPending}
      footer={
        <SubmitButton submission={submission} label={t('auth.savePassword')} />
      }
    >
      <CodeHeading challenge={challenge} />
      <CodeField control={form.control} name="code" label={t('code.label')} />
      <ResendCode challenge={challenge} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
};

export default ResetPasswordScreen;
