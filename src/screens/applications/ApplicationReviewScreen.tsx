import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckboxField from '../../components/form/CheckboxField';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/layout/Card';
import DraftScreen from '../../components/layout/DraftScreen';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import StepHeader from '../../components/layout/StepHeader';
import CollateralRow from '../../components/loans/CollateralRow';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import StateView from '../../components/states/StateView';
import { useSubmitApplication } from '../../hooks/useApplicationMutations';
import { useCollateral } from '../../hooks/useCollateral';
import { useFormat } from '../../hooks/useFormat';
import { useSavedValues } from '../../hooks/useFormDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../navigation/types';
import {
  createApplicationSchema,
  declarationSchema,
} from '../../utils/forms/applicationForm';
import { selectUsableCollateral } from '../../utils/loans';
import ApplicationDraftGate, {
  type ApplicationStepProps,
} from './ApplicationDraftGate';
import RequestDetails from './RequestDetails';

const ReviewStep = ({ source, product }: ApplicationStepProps) => {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const navigation = useStackNavigation();
  const collateralQuery = useCollateral();
  const applicationId = source.id;
  const values = useSavedValues(source);
  const items = selectUsableCollateral(
    collateralQuery.data ?? [],
    values.collateralIds,
  );
  const displayedValues = {
    ...values,
    collateralIds: items.map(item => item.id),
  };
  const schema = createApplicationSchema(product);
  const fields = schema.safeParse(displayedValues).data;

  const submitApplication = useSubmitApplication(applicationId, product);
  const form = useSchemaForm(declarationSchema, { isDeclared: false });
  const submission = useFormSubmit(
    form,
    () => submitApplication(schema.parse(displayedValues)),
    () =>
      navigation.reset({
        routes: [
          { name: 'Tabs' },
          { name: 'ApplicationSent', params: { applicationId } },
        ],
      }),
  );

  const handleEditTerms = () =>
    navigation.popTo('ApplicationForm', { applicationId });

  if (!collateralQuery.data && values.collateralIds.length > 0) {
    return <PlaceholderScreen queries={[collateralQuery]} />;
  }
  if (!fields) {
    return (
      <Screen header={<StepHeader step={3} />}>
        <StateView
          icon="file-alert-outline"
          tone="warning"
          title={t('review.outdatedTitle')}
          message={t('review.outdatedMessage')}
        >
          <Button label={t('review.editTerms')} onPress={handleEditTerms} />
        </StateView>
      </Screen>
    );
  }
  return (
    <DraftScreen
      header={<StepHeader step={3} />}
      isBusy={submission.isPending}
      footer={
        <SubmitButton
          hasDraft
          submission={submission}
          label={t('review.submit')}
        />
      }
    >
      <PageTitle title={t('review.title')} subtitle={t('review.subtitle')} />
      <Card
        title={getName(product)}
        action={
          <Button
            isCompact
            variant="link"
            label={t('common.edit')}
            accessibilityLabel={t('review.editTerms')}
            onPress={handleEditTerms}
          />
        }
      >
        <RequestDetails
          terms={{ ...fields, apr: Number(product.maxApr) }}
          purposeCategory={fields.purposeCategory}
          purposeText={fields.purposeText}
        />
      </Card>
      <Card
        title={t('collateral.title')}
        action={
          <Button
            isCompact
            variant="link"
            label={t('common.edit')}
            accessibilityLabel={t('collateral.edit')}
            onPress={navigation.goBack}
          />
        }
      >
        {items.map(item => (
          <CollateralRow key={item.id} item={item} hasPhoto />
        ))}
        {items.length === 0 && (
          <AppText color="textSecondary">{t('loan.noCollateral')}</AppText>
        )}
      </Card>
      <CheckboxField
        control={form.control}
        name="isDeclared"
        label={t(
          items.length > 0
            ? 'review.declarationWithCollateral'
            : 'review.declaration',
        )}
      />
    </DraftScreen>
  );
};

const ApplicationReviewScreen = ({
  route,
}: ScreenProps<'ApplicationReview'>) => (
  <ApplicationDraftGate
    {...route.params}
    renderStep={props => <ReviewStep {...props} />}
  />
);

export default ApplicationReviewScreen;
