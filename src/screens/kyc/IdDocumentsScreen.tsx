import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/form/DateField';
import SegmentedField from '../../components/form/SegmentedField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Columns from '../../components/layout/Columns';
import DraftScreen from '../../components/layout/DraftScreen';
import PageTitle from '../../components/layout/PageTitle';
import StepHeader from '../../components/layout/StepHeader';
import PhotoField from '../../components/photos/PhotoField';
import UploadProgress from '../../components/photos/UploadProgress';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSubmitKyc } from '../../hooks/useKyc';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { documentTypeValues } from '../../services/api/schema';
import { idDocumentSchema } from '../../utils/forms/kycForm';
import KycDraftGate, { type KycStepProps } from './KycDraftGate';

const ISSUE_YEAR_OFFSETS = { minimum: -80, initial: -2, maximum: 0 };
const EXPIRY_YEAR_OFFSETS = { minimum: -20, initial: 2, maximum: 50 };

const DocumentStep = ({ source }: KycStepProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const submitKyc = useSubmitKyc();
  const form = useFormDraft(source, idDocumentSchema);
  const submission = useFormSubmit(
    form,
    document => submitKyc(form.getValues(), document),
    () =>
      navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'KycStatus' }] }),
  );
  const { control } = form;
  const [kind, docType] = useWatch({ control, name: ['kind', 'docType'] });

  const footer = (
    <>
      {submission.isPending && (
        <UploadProgress
          photoIds={form.getValues(['frontPhotoId', 'backPhotoId'])}
        />
      )}
      <SubmitButton
        hasDraft
        submission={submission}
        label={t('idDocuments.submit')}
      />
    </>
  );

  return (
    <DraftScreen
      header={<StepHeader step={3} />}
      footer={footer}
      isBusy={submission.isPending}
    >
      <PageTitle
        title={t(`idDocuments.titles.${kind}`)}
        subtitle={t('idDocuments.subtitle')}
      />
      <SegmentedField
        control={control}
        name="docType"
        label={t('kyc.docType')}
        options={documentTypeValues.map(value => ({
          value,
          label: t(`enums.DocumentType.${value}`),
        }))}
        onChange={() => form.clearErrors(['expiryDate', 'backPhotoId'])}
      />
      <TextField
        control={control}
        name="number"
        label={t('kyc.number')}
        autoCapitalize="characters"
      />

      <DateField
        control={control}
        name="issueDate"
        label={t('kyc.issueDate')}
        yearOffsets={ISSUE_YEAR_OFFSETS}
      />
      <DateField
        control={control}
        name="expiryDate"
        label={t('kyc.expiryDate')}
        yearOffsets={EXPIRY_YEAR_OFFSETS}
        isOptional={docType !== 'passport'}
      />

      <Columns>
        <PhotoField
          control={control}
          name="frontPhotoId"
          draftId={source.id}
          label={t(`idDocuments.front.${docType}`)}
        />
        {docType !== 'passport' && (
          <PhotoField
            control={control}
            name="backPhotoId"
            draftId={source.id}
            label={t(`idDocuments.back.${docType}`)}
          />
        )}
      </Columns>
    </DraftScreen>
  );
};

const IdDocumentsScreen = () => <KycDraftGate Step={DocumentStep} />;

export default IdDocumentsScreen;
