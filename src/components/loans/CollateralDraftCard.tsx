import { useTranslation } from 'react-i18next';
import { COLLATERAL_ICONS } from '../../theme/symbols';
import type { CollateralFormValues } from '../../utils/forms/collateralForm';
import IconTile from '../IconTile';
import ListCard from '../layout/ListCard';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import Touchable from '../Touchable';

interface CollateralDraftCardProps {
  values: CollateralFormValues;
  onPress(): void;
}

const CollateralDraftCard = ({ values, onPress }: CollateralDraftCardProps) => {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <ListCard>
        <ListRow
          leading={
            <IconTile
              icon={COLLATERAL_ICONS[values.type]}
              tone="neutral"
              size={48}
            />
          }
          title={
            values.description.trim() ||
            t(`enums.CollateralType.${values.type}`)
          }
          subtitle={t('drafts.onDevice')}
          trailing={<StatusBadge status="draft" />}
        />
      </ListCard>
    </Touchable>
  );
};

export default CollateralDraftCard;
