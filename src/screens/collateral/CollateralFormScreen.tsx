import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountField from '../../components/form/AmountField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Columns from '../../components/layout/Columns';
import DraftScreen from '../../components/layout/DraftScreen';
import Header from '../../components/layout/Header';
import Notice from '../../components/Notice';
import ConfirmButton from '../../components/overlays/ConfirmButton';
import PhotoListField from '../../components/photos/PhotoListField';
import UploadProgress from '../../components/photos/UploadProgress';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import {
  useCollateral,
  useDiscardCollateralDraft,
  useSaveCollateral,
} from '../../hooks/useCollateral';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScreenProps } from '../../navigation/types';
import type { Collateral } from '../../services/api/collateral';
import { showToast } from '../../services/toast';
import {
  collateralSchema,
  createCollateralFormValues,
  DETAIL_NAMES_BY_TYPE,
  MAX_PHOTO_COUNT,
  type DetailName,
} from '../../utils/forms/collateralForm';
import CollateralTypeGrid from './CollateralTypeGrid';
import DetailInput from './DetailInput';

interface CollateralFormProps extends ScreenProps<'CollateralForm'> {
  /** Undefined for a new item. */
  item: Collateral | undefined;
}

const CollateralForm = ({ navigation, route, item }: CollateralFormProps) => {
  const { t } = useTranslation();
  const { collateralId: id, applicationId } = route.params;
  const form = useFormDraft(
    { kind: 'collateral', id, initialValues: createCollateralFormValues(item) },
    collateralSchema,
  );
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const detailNames: DetailName[] = DETAIL_NAMES_BY_TYPE[type];

  const handleSaved = () => {
    if (applicationId) {
      navigation.popTo('CollateralPicker', {
        applicationId,
        addedCollateralId: id,
      });
    } else {
      showToast(t('collateral.saved'));
      navigation.goBack();
    }
  };
  const submission = useFormSubmit(form, useSaveCollateral(id), handleSaved);
  const discarding = useMutation({
    mutationFn: useDiscardCollateralDraft(id),
    onSuccess: navigation.goBack,
  });

  const handleTypeChange = (newType: Collateral['type']) => {
    form.setValue('type', newType);
    // Save finds the first error in registration order, which `reset` rebuilds from the new inputs.
    form.reset(form.getValues());
  };
  const focusDetail = (index: number) => {
    const name = detailNames[index];
    form.setFocus(name ? `details.${name}` : 'estimatedValue');
  };

  const footer = (
    <>
      {submission.isPending && (
        <UploadProgress photoIds={form.getValues('photoIds')} />
      )}
      <SubmitButton hasDraft submission={submission} label={t('common.save')} />
    </>
  );

  return (
    <DraftScreen
      header={<Header title={t(item ? 'collateral.edit' : 'collateral.add')} />}
      footer={footer}
      isBusy={submission.isPending}
    >
      {item?.status === 'verified' && (
        <Notice tone="warning" message={t('collateral.editWarning')} />
      )}
      <CollateralTypeGrid value={type} onChange={handleTypeChange} />
      <TextField
        control={control}
        name="description"
        label={t('collateral.description')}
        placeholder={t(`collateral.examples.${type}`)}
        onNext={() => focusDetail(0)}
      />
      <Columns minWidth={type === 'guarantor' ? 280 : 160}>
        {detailNames.map((name, index) => (
          <DetailInput
            key={name}
            control={control}
            name={name}
            onNext={() => focusDetail(index + 1)}
          />
        ))}
      </Columns>
      <AmountField
        control={control}
        name="estimatedValue"
        label={t('collateral.estimatedValue')}
      />
      <PhotoListField
        control={control}
        name="photoIds"
        draftId={id}
        label={t('collateral.photos')}
        maxCount={MAX_PHOTO_COUNT}
      />
      <ConfirmButton
        variant="dangerLink"
        label={t('drafts.discard')}
        title={t('drafts.discardTitle')}
        message={t('drafts.deleteMessage')}
        confirmLabel={t('drafts.confirmDiscard')}
        mutation={discarding}
      />
    </DraftScreen>
  );
};

const CollateralFormScreen = (props: ScreenProps<'CollateralForm'>) => {
  const query = useCollateral();
  const { collateralId } = props.route.params;

  // The form reads `item` once, and a restored screen can open before the list has loaded.
  if (query.isLoading && !query.isFetched) {
    return <PlaceholderScreen queries={[query]} skeleton="form" />;
  }
  return (
    <CollateralForm
      {...props}
      item={query.data?.find(({ id }) => id === collateralId)}
    />
  );
};

export default CollateralFormScreen;
