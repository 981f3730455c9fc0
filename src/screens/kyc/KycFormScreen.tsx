import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DraftScreen from '../../components/layout/DraftScreen';
import PageTitle from '../../components/layout/PageTitle';
import StepHeader from '../../components/layout/StepHeader';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import { useFormDraft, useSavedValues } from '../../hooks/useFormDraft';
import { useProvinces } from '../../hooks/useInstitution';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getKycDetailsSchema } from '../../utils/forms/kycForm';
import BusinessInputs from './BusinessInputs';
import IndividualInputs from './IndividualInputs';
import KycDraftGate, { type KycStepProps } from './KycDraftGate';

const DetailsStep = ({ source }: KycStepProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const provincesQuery = useProvinces();
  const { kind } = useSavedValues(source);
  const form = useFormDraft(source, getKycDetailsSchema(kind));
  const Fields = kind === 'individual' ? IndividualInputs : BusinessInputs;

  const handleNext = form.handleSubmit(() =>
    navigation.navigate('IdDocuments'),
  );

  if (!provincesQuery.data) {
    return <PlaceholderScreen queries={[provincesQuery]} skeleton="form" />;
  }
  return (
    <DraftScreen
      header={<StepHeader step={2} />}
      footer={<Button label={t('common.next')} onPress={handleNext} />}
    >
      <PageTitle
        title={t(`kycForm.titles.${kind}`)}
        subtitle={t('kycForm.subtitle')}
      />
      <Fields form={form} provinces={provincesQuery.data} />
    </DraftScreen>
  );
};

const KycFormScreen = () => <KycDraftGate Step={DetailsStep} />;

export default KycFormScreen;
