import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Collateral } from '../../services/api/collateral';
import { COLLATERAL_ICONS } from '../../theme/symbols';
import { formatAmount } from '../../utils/format';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Thumbnail from '../photos/Thumbnail';
import StatusBadge from '../StatusBadge';

interface CollateralRowProps {
  item: Collateral;
  /** Shows the first photo instead of an icon, at the cost of a download. */
  hasPhoto?: boolean;
}

const CollateralRow = ({ item, hasPhoto }: CollateralRowProps) => {
  const { t } = useTranslation();
  const [photoKey] = item.photoKeys;
  return (
    <ListRow
      leading={
        hasPhoto && photoKey ? (
          <Thumbnail photoId={photoKey} style={styles.photo} />
        ) : (
          <IconTile
            icon={COLLATERAL_ICONS[item.type]}
            tone="primary"
            size={48}
          />
        )
      }
      title={item.description}
      subtitle={`${t(`enums.CollateralType.${item.type}`)} · ${formatAmount(item.estimatedValue)}`}
      trailing={<StatusBadge status={item.status} />}
    />
  );
};

const styles = StyleSheet.create({
  photo: { width: 48, height: 48 },
});

export default CollateralRow;
