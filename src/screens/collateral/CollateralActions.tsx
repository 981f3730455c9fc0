import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import Button from '../../components/Button';
import Columns from '../../components/layout/Columns';
import ConfirmButton from '../../components/overlays/ConfirmButton';
import { useDeleteCollateral } from '../../hooks/useCollateral';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Collateral } from '../../services/api/collateral';
import { createCollateralFormValues } from '../../utils/forms/collateralForm';

interface CollateralActionsProps {
  item: Collateral;
}

const CollateralActions = ({ item }: CollateralActionsProps) => {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const navigation = useStackNavigation();
  const deletion = useDeleteCollateral(item, navigation.goBack);

  const handleCopy = () => {
    const collateralId = createUuid();
    drafts.saveDraft(
      'collateral',
      collateralId,
      createCollateralFormValues(item),
    );
    navigation.replace('CollateralForm', { collateralId });
  };

  if (item.lockingApplications.length > 0) {
    return (
      <Button
        variant="secondary"
        icon="content-copy"
        label={t('collateral.copy')}
        onPress={handleCopy}
      />
    );
  }
  return (
    <Columns>
      <ConfirmButton
        variant="danger"
        label={t('common.delete')}
        title={t('collateral.deleteTitle')}
        message={t('collateral.deleteMessage')}
        confirmLabel={t('collateral.confirmDelete')}
        mutation={deletion}
      />
      <Button
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate('CollateralForm', { collateralId: item.id })
        }
      />
    </Columns>
  );
};

export default CollateralActions;
