import { useTranslation } from 'react-i18next';
import FormCard from '../../components/form/FormCard';
import NewPasswordField from '../../components/form/NewPasswordField';
import PasswordField from '../../components/form/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import Header from '../../components/layout/Header';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../services/toast';
import { passwordChangeSchema } from '../../utils/forms/authForms';

const ChangePasswordScreen = ({
  navigation,
}: ScreenProps<'ChangePassword'>) => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const submission = useFormSubmit(form, authentication.changePassword, () => {
    showToast(t('changePassword.done'));
    navigation.goBack();
  });

  return (
    <Screen
      header={<Header />}
      isBusy={submission.isPending}
      footer={
        <SubmitButton submission={submission} label={t('auth.savePassword')} />
      }
    >
      <PageTitle
        title={t('changePassword.title')}
        subtitle={t('changePassword.subtitle')}
      />
      <FormCard>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('changePassword.current')}
          onNext={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          onSubmitEditing={submission.submitForm}
        />
      </FormCard>
    </Screen>
  );
};

export default ChangePasswordScreen;
