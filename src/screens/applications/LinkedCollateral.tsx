import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import CollateralRow from '../../components/loans/CollateralRow';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import Touchable from '../../components/Touchable';
import { useCollateral } from '../../hooks/useCollateral';
import { useStackNavigation } from '../../hooks/useStackNavigation';

interface LinkedCollateralProps {
  collateralIds: string[];
}

const LinkedCollateral = ({ collateralIds }: LinkedCollateralProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useCollateral();
  const items = query.data?.filter(item => collateralIds.includes(item.id));

  return (
    <Card title={t('collateral.title')}>
      {collateralIds.length === 0 && (
        <AppText color="textSecondary">{t('loan.noCollateral')}</AppText>
      )}
      {collateralIds.length > 0 && !items && (
        <QueryPlaceholder queries={[query]} skeleton="form" />
      )}
      {items?.map(item => (
        <Touchable
          key={item.id}
          onPress={() =>
            navigation.navigate('CollateralDetail', { collateralId: item.id })
          }
        >
          <CollateralRow item={item} hasPhoto />
        </Touchable>
      ))}
    </Card>
  );
};

export default LinkedCollateral;
