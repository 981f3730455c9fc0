import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChoiceCard from '../../components/ChoiceCard';
import DraftWriteWarning from '../../components/form/DraftWriteWarning';
import Card from '../../components/layout/Card';
import ListScreen from '../../components/layout/ListScreen';
import PageTitle from '../../components/layout/PageTitle';
import StepHeader from '../../components/layout/StepHeader';
import CollateralDraftCard from '../../components/loans/CollateralDraftCard';
import CollateralRow from '../../components/loans/CollateralRow';
import Notice from '../../components/Notice';
import StateView from '../../components/states/StateView';
import { useCollateral } from '../../hooks/useCollateral';
import { useDrafts, useFormDraft } from '../../hooks/useFormDraft';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../navigation/types';
import type { Collateral } from '../../services/api/collateral';
import {
  collateralChoiceSchema,
  MAX_COLLATERAL_COUNT,
} from '../../utils/forms/applicationForm';
import { selectUsableCollateral } from '../../utils/loans';
import ApplicationDraftGate, {
  type ApplicationStepProps,
} from './ApplicationDraftGate';

interface CollateralStepProps extends ApplicationStepProps {
  addedCollateralId?: string;
}

const CollateralStep = ({ source, addedCollateralId }: CollateralStepProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useCollateral();
  const unsavedDrafts = useDrafts('collateral');
  const { control } = useFormDraft(source, collateralChoiceSchema);
  const { field } = useController({ control, name: 'collateralIds' });
  const items = query.data ?? [];
  const selectedIds = query.data
    ? selectUsableCollateral(items, field.value).map(item => item.id)
    : field.value;
  const isFull = selectedIds.length >= MAX_COLLATERAL_COUNT;
  const applicationId = source.id;

  const handleToggle = (id: string) =>
    field.onChange(
      selectedIds.includes(id)
        ? selectedIds.filter(other => other !== id)
        : [...selectedIds, id],
    );
  const handleOpenForm = (collateralId: string) =>
    navigation.navigate('CollateralForm', { collateralId, applicationId });

  const selectAddedItem = useEffectEvent((id: string) => {
    if (!isFull && !selectedIds.includes(id)) {
      handleToggle(id);
    }
    navigation.setParams({ addedCollateralId: undefined });
  });
  useEffect(() => {
    if (addedCollateralId) {
      selectAddedItem(addedCollateralId);
    }
  }, [addedCollateralId]);

  const footer = (
    <>
      <DraftWriteWarning />
      {isFull && (
        <Notice
          message={t('collateralPicker.limit', {
            maxCount: MAX_COLLATERAL_COUNT,
          })}
        />
      )}
      <Button
        label={t('collateralPicker.review')}
        onPress={() =>
          navigation.navigate('ApplicationReview', { applicationId })
        }
      />
    </>
  );

  const listHeader = (
    <>
      <PageTitle
        title={t('collateralPicker.title')}
        subtitle={t('collateralPicker.subtitle')}
      />
      <Button
        variant="secondary"
        icon="plus"
        label={t('collateral.add')}
        onPress={() => handleOpenForm(createUuid())}
      />
      {unsavedDrafts.map(draft => (
        <CollateralDraftCard
          key={draft.id}
          values={draft.values}
          onPress={() => handleOpenForm(draft.id)}
        />
      ))}
    </>
  );

  const renderItem = (item: Collateral) => {
    const isSelected = selectedIds.includes(item.id);
    const isRejected = item.status === 'rejected';
    return (
      <ChoiceCard
        role="checkbox"
        isSelected={isSelected}
        isDisabled={isRejected || (isFull && !isSelected)}
        onPress={() => handleToggle(item.id)}
      >
        <CollateralRow item={item} />
        {isRejected && (
          <AppText variant="caption" color="danger">
            {t('errors.collateral_rejected')}
          </AppText>
        )}
      </ChoiceCard>
    );
  };

  return (
    <ListScreen
      header={<StepHeader step={2} />}
      footer={footer}
      listHeader={listHeader}
      query={query}
      items={items}
      renderItem={renderItem}
      emptyState={
        <Card>
          <StateView
            layout="card"
            icon="shield-home-outline"
            title={t('collateral.emptyTitle')}
            message={t('collateralPicker.emptyMessage')}
          />
        </Card>
      }
    />
  );
};

const CollateralPickerScreen = ({
  route: { params },
}: ScreenProps<'CollateralPicker'>) => (
  <ApplicationDraftGate
    applicationId={params.applicationId}
    renderStep={props => (
      <CollateralStep {...props} addedCollateralId={params.addedCollateralId} />
    )}
  />
);

export default CollateralPickerScreen;
