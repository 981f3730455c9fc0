import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import ListCard from '../../components/layout/ListCard';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/ListRow';
import OfficerNote from '../../components/OfficerNote';
import PhotoGallery from '../../components/photos/PhotoGallery';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import StatusBadge from '../../components/StatusBadge';
import { useCollateral } from '../../hooks/useCollateral';
import type { ScreenProps } from '../../navigation/types';
import CollateralActions from './CollateralActions';
import CollateralDetails from './CollateralDetails';

const CollateralDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'CollateralDetail'>) => {
  const { t } = useTranslation();
  const query = useCollateral();
  const item = query.data?.find(({ id }) => id === route.params.collateralId);
  if (!item) {
    return <PlaceholderScreen queries={[query]} />;
  }

  return (
    <Screen
      header={<Header title={t(`enums.CollateralType.${item.type}`)} />}
      queries={[query]}
      footer={<CollateralActions item={item} />}
    >
      <View>
        <Row justify="space-between" canWrap>
          <AppText variant="heading">{item.description}</AppText>
          <StatusBadge status={item.status} />
        </Row>
        <AmountText amount={item.estimatedValue} />
        <AppText color="textSecondary">
          {t(`collateral.nextSteps.${item.status}`)}
        </AppText>
      </View>
      {item.decidedAt !== null && (
        <OfficerNote note={item.officerNote} createdAt={item.decidedAt} />
      )}
      <CollateralDetails item={item} />
      <Card title={t('collateral.photos')}>
        <PhotoGallery photoIds={item.photoKeys} />
      </Card>
      {item.lockingApplications.map(({ id, reference }) => (
        <ListCard key={id}>
          <ListRow
            leading={<IconTile icon="lock-outline" tone="neutral" />}
            title={t('collateral.lockedBy', { reference })}
            subtitle={t('collateral.lockedHint')}
            onPress={() =>
              navigation.navigate('ApplicationDetail', { applicationId: id })
            }
          />
        </ListCard>
      ))}
    </Screen>
  );
};

export default CollateralDetailScreen;
