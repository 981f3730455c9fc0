import { useTranslation } from 'react-i18next';
import AmountField from '../../components/form/AmountField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import DraftScreen from '../../components/layout/DraftScreen';
import PageTitle from '../../components/layout/PageTitle';
import StepHeader from '../../components/layout/StepHeader';
import { useSaveApplicationDraft } from '../../hooks/useApplicationMutations';
import { useFormat } from '../../hooks/useFormat';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../navigation/types';
import { purposeCategoryValues } from '../../services/api/schema';
import { showToast } from '../../services/toast';
import { formatAmountRange } from '../../utils/format';
import { createApplicationSchema } from '../../utils/forms/applicationForm';
import ApplicationDraftGate, {
  type ApplicationStepProps,
} from './ApplicationDraftGate';
import DeleteDraftButton from './DeleteDraftButton';
import EstimateCard from './EstimateCard';
import TermField from './TermField';
import TermsFooter from './TermsFooter';

const TermsStep = ({ source, product }: ApplicationStepProps) => {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const navigation = useStackNavigation();
  const saveDraft = useSaveApplicationDraft(source.id, product);
  const form = useFormDraft(source, createApplicationSchema(product));
  const { control } = form;

  const handleNext = form.handleSubmit(() =>
    navigation.navigate('CollateralPicker', { applicationId: source.id }),
  );
  const handleSaveDraft = () => {
    saveDraft(source.initialValues);
    showToast(t('drafts.saved'));
    navigation.popTo('Tabs', { screen: 'Loans', params: {} });
  };

  return (
    <DraftScreen
      header={<StepHeader step={1} />}
      footer={
        <TermsFooter
          control={control}
          product={product}
          onSaveDraft={handleSaveDraft}
          onNext={handleNext}
        />
      }
    >
      <PageTitle
        title={t('applicationForm.title')}
        subtitle={getName(product)}
      />
      <AmountField
        control={control}
        name="amount"
        variant="title"
        label={t('loan.amount')}
        hint={formatAmountRange(product.minAmount, product.maxAmount)}
        maxFontSizeMultiplier={1.2}
      />
      <TermField control={control} product={product} />
      <EstimateCard control={control} product={product} />
      <SelectField
        control={control}
        name="purposeCategory"
        label={t('loan.purpose')}
        options={purposeCategoryValues.map(value => ({
          value,
          label: t(`enums.PurposeCategory.${value}`),
        }))}
      />
      <TextField
        multiline
        control={control}
        name="purposeText"
        label={t('applicationForm.purposeText')}
        hint={t('applicationForm.purposeHint')}
      />
      <DeleteDraftButton applicationId={source.id} />
    </DraftScreen>
  );
};

const ApplicationFormScreen = ({ route }: ScreenProps<'ApplicationForm'>) => (
  <ApplicationDraftGate
    {...route.params}
    renderStep={props => <TermsStep {...props} />}
  />
);

export default ApplicationFormScreen;
