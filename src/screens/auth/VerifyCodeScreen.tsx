import { useTranslation } from 'react-i18next';
import CodeField from '../../components/form/CodeField';
import ValidatedSubmitButton from '../../components/form/ValidatedSubmitButton';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import { useChallenge } from '../../hooks/useAuthentication';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { codeSchema } from '../../utils/forms/authForms';
import CodeHeading from './CodeHeading';
import ResendCode from './ResendCode';

const VerifyCodeScreen = () => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { challenge, handleAnswerError } = useChallenge();
  const form = useSchemaForm(codeSchema, { code: '' });
  const submission = useFormSubmit(form, ({ code }) =>
    authentication
      .completeRegistration(challenge, code)
      .catch(handleAnswerError),
  );

  return (
    <Screen
      header={<Header />}
      isBusy={submission.isPending}
      footer={
        <ValidatedSubmitButton
          control={form.control}
          submission={submission}
          label={t('common.continue')}
          disabledReason={t('code.disabledReason')}
        />
      }
    >
      <CodeHeading challenge={challenge} />
      <CodeField control={form.control} name="code" label={t('code.label')} />
      <ResendCode challenge={challenge} />
      <Notice icon="shield-check-outline" message={t('code.warning')} />
    </Screen>
  );
};

export default VerifyCodeScreen;
