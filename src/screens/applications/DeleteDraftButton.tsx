import { useTranslation } from 'react-i18next';
import ConfirmButton from '../../components/overlays/ConfirmButton';
import { useDeleteApplicationDraft } from '../../hooks/useApplicationMutations';
import { useStackNavigation } from '../../hooks/useStackNavigation';

interface DeleteDraftButtonProps {
  applicationId: string;
}

const DeleteDraftButton = ({ applicationId }: DeleteDraftButtonProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const deletion = useDeleteApplicationDraft(
    applicationId,
    navigation.popToTop,
  );

  return (
    <ConfirmButton
      variant="dangerLink"
      label={t('drafts.delete')}
      title={t('drafts.deleteTitle')}
      message={t('drafts.deleteMessage')}
      confirmLabel={t('common.delete')}
      mutation={deletion}
    />
  );
};

export default DeleteDraftButton;
