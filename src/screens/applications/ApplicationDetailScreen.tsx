import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import OfficerNote from '../../components/OfficerNote';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import StatusBadge from '../../components/StatusBadge';
import { useApplication } from '../../hooks/useApplications';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { STATUS_ICONS } from '../../theme/symbols';
import { formatAmount } from '../../utils/format';
import { getApprovedTerms, getRequestedTerms } from '../../utils/loans';
import { calculateMonthlyPayment } from '../../utils/repayment';
import ApplicationAction from './ApplicationAction';
import LinkedCollateral from './LinkedCollateral';
import RequestDetails from './RequestDetails';
import TermsComparison from './TermsComparison';
import Timeline from './Timeline';

const ApplicationDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ApplicationDetail'>) => {
  const { t } = useTranslation();
  const { formatMonths, getProductName } = useFormat();
  const query = useApplication(route.params.applicationId);
  const application = query.data;
  const requestedTerms = application && getRequestedTerms(application);
  if (!requestedTerms) {
    return <PlaceholderScreen queries={[query]} />;
  }

  const { status, rejectionReason, purposeCategory, purposeText } = application;
  const approvedTerms = getApprovedTerms(application);
  const terms = approvedTerms ?? requestedTerms;
  const reason =
    rejectionReason && t(`enums.ApplicationRejectionReason.${rejectionReason}`);
  const notes = [...application.timeline]
    .reverse()
    .map(entry => (
      <OfficerNote
        key={entry.createdAt}
        {...entry}
        reason={
          entry.kind === 'status_changed' && entry.status === 'rejected'
            ? reason
            : null
        }
      />
    ));

  return (
    <Screen
      header={<Header title={application.reference ?? undefined} />}
      queries={[query]}
      footer={<ApplicationAction application={application} />}
    >
      <View>
        <Row justify="space-between" canWrap>
          <AppText variant="heading">{getProductName(application)}</AppText>
          <StatusBadge status={status} />
        </Row>
        <AmountText amount={terms.amount} />
        <AppText color="textSecondary">
          {t('applicationDetail.summary', {
            term: formatMonths(terms.termMonths),
            payment: formatAmount(calculateMonthlyPayment(terms)),
          })}
        </AppText>
      </View>
      <Notice
        tone={STATUS_ICONS[status].tone}
        message={t(`applicationDetail.nextSteps.${status}`)}
      />
      {approvedTerms && (
        <TermsComparison requested={requestedTerms} approved={approvedTerms} />
      )}
      {reason && notes}
      <Timeline application={application} />
      {!reason && notes}
      <LinkedCollateral collateralIds={application.collateralIds} />
      <Card title={t('applicationDetail.request')}>
        <RequestDetails
          terms={requestedTerms}
          purposeCategory={purposeCategory}
          purposeText={purposeText}
        />
      </Card>
      <Button
        variant="secondary"
        icon="calendar-month-outline"
        label={t('schedule.title')}
        onPress={() => navigation.navigate('Schedule', terms)}
      />
    </Screen>
  );
};

export default ApplicationDetailScreen;
