import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Collateral } from '../../services/api/collateral';
import { formatAmount } from '../../utils/format';
import ListRow from '../ListRow';
import Thumbnail from '../photos/Thumbnail';
import StatusBadge from '../StatusBadge';

interface CollateralRowProps {
  item: Collateral;
}

const CollateralRow = ({ item }: CollateralRowProps) => {
  const { t } = useTranslation();
  const [photoKey] = item.photoKeys;
  return (
    <ListRow
      leading={
        photoKey !== undefined && (
          <Thumbnail photoId={photoKey} style={styles.photo} />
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
