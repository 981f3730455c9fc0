import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/layout/ListCard';
import ListScreen from '../../components/layout/ListScreen';
import PageTitle from '../../components/layout/PageTitle';
import CollateralDraftCard from '../../components/loans/CollateralDraftCard';
import CollateralRow from '../../components/loans/CollateralRow';
import StateView from '../../components/states/StateView';
import Touchable from '../../components/Touchable';
import { useCollateral } from '../../hooks/useCollateral';
import { useDrafts } from '../../hooks/useFormDraft';
import type { TabScreenProps } from '../../navigation/types';

const CollateralListScreen = ({ navigation }: TabScreenProps<'Collateral'>) => {
  const { t } = useTranslation();
  const query = useCollateral();
  const drafts = useDrafts('collateral');

  const handleOpenForm = (collateralId: string) =>
    navigation.navigate('CollateralForm', { collateralId });
  const handleAdd = () => handleOpenForm(createUuid());

  return (
    <ListScreen
      header={
        <PageTitle title={t('collateral.title')}>
          <IconButton
            variant="primary"
            icon="plus"
            label={t('collateral.add')}
            onPress={handleAdd}
          />
        </PageTitle>
      }
      listHeader={drafts.map(draft => (
        <CollateralDraftCard
          key={draft.id}
          values={draft.values}
          onPress={() => handleOpenForm(draft.id)}
        />
      ))}
      query={query}
      items={query.data ?? []}
      renderItem={item => (
        <Touchable
          onPress={() =>
            navigation.navigate('CollateralDetail', { collateralId: item.id })
          }
        >
          <ListCard>
            <CollateralRow item={item} />
          </ListCard>
        </Touchable>
      )}
      emptyState={
        drafts.length === 0 && (
          <StateView
            icon="shield-home-outline"
            title={t('collateral.emptyTitle')}
            message={t('collateral.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('collateral.add')}
              onPress={handleAdd}
            />
          </StateView>
        )
      }
    />
  );
};

export default CollateralListScreen;
