import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Brand from '../../components/Brand';
import PasswordField from '../../components/form/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import Screen from '../../components/layout/Screen';
import ConfirmButton from '../../components/overlays/ConfirmButton';
import SignOutButton from '../../components/SignOutButton';
import StateView from '../../components/states/StateView';
import { useIdentifier } from '../../hooks/useAuthentication';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { unlockSchema } from '../../utils/forms/authForms';

const PasswordUnlock = () => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const identifier = useIdentifier() ?? '';
  const form = useSchemaForm(unlockSchema, { password: '' });
  const submission = useFormSubmit(form, ({ password }) =>
    authentication.unlockWithPassword(password),
  );
  const passwordReset = useMutation({
    mutationFn: () => authentication.startPasswordReset(identifier),
  });

  return (
    <Screen
      header={<Brand />}
      isBusy={submission.isPending}
      footer={<SubmitButton submission={submission} label={t('lock.unlock')} />}
    >
      <StateView
        layout="heading"
        icon="lock-outline"
        title={t('lock.title')}
        message={t('lock.message')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submitForm}
      />
      <View>
        <ConfirmButton
          variant="link"
          label={t('auth.forgotPassword')}
          title={t('forgotPassword.title')}
          message={t('lock.resetMessage')}
          confirmLabel={t('auth.sendCode')}
          confirmVariant="primary"
          mutation={passwordReset}
        />
        <SignOutButton variant="link" />
      </View>
    </Screen>
  );
};

export default PasswordUnlock;
