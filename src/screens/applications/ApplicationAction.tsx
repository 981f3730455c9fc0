import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import ConfirmButton from '../../components/overlays/ConfirmButton';
import { useWithdrawApplication } from '../../hooks/useApplicationMutations';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ApplicationRead } from '../../services/api/schema';
import { createApplicationFormValues } from '../../utils/forms/applicationForm';

interface ApplicationActionProps {
  application: ApplicationRead;
}

/** What the customer can do in the application's current status. */
const ApplicationAction = ({ application }: ApplicationActionProps) => {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const navigation = useStackNavigation();
  const withdrawal = useWithdrawApplication(application.id);

  const handleApplyAgain = () => {
    const applicationId = createUuid();
    drafts.saveDraft(
      'application',
      applicationId,
      createApplicationFormValues(application),
    );
    navigation.navigate('ApplicationForm', { applicationId });
  };

  switch (application.status) {
    case 'submitted':
    case 'under_review':
      return (
        <ConfirmButton
          variant="danger"
          label={t('applicationDetail.withdraw')}
          title={t('applicationDetail.withdrawTitle')}
          message={t('applicationDetail.withdrawMessage')}
          confirmLabel={t('applicationDetail.confirmWithdraw')}
          mutation={withdrawal}
        />
      );
    case 'rejected':
    case 'withdrawn':
      return (
        <Button
          label={t('applicationDetail.applyAgain')}
          onPress={handleApplyAgain}
        />
      );
    default:
      return <CallButton variant="primary" />;
  }
};

export default ApplicationAction;
