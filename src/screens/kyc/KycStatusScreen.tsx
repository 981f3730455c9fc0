import { useTranslation } from 'react-i18next';
import Button, { type ButtonProps } from '../../components/Button';
import Header from '../../components/layout/Header';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import OfficerNote from '../../components/OfficerNote';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import StateView from '../../components/states/StateView';
import StatusBadge from '../../components/StatusBadge';
import { useKyc } from '../../hooks/useKyc';
import type { ScreenProps } from '../../navigation/types';
import type { KycStatus } from '../../services/api/schema';
import { STATUS_ICONS } from '../../theme/symbols';
import KycSummary from './KycSummary';

const KycStatusScreen = ({ navigation }: ScreenProps<'KycStatus'>) => {
  const { t } = useTranslation();
  const query = useKyc();
  const kyc = query.data;
  if (!kyc) {
    return <PlaceholderScreen queries={[query]} />;
  }

  const { status, rejectionReason, decidedAt } = kyc;
  const nextActions: Record<KycStatus, ButtonProps> = {
    draft: {
      label: t('common.continue'),
      onPress: () => navigation.navigate('KycStart'),
    },
    pending: {
      label: t('home.seeLoans'),
      variant: 'secondary',
      onPress: () => navigation.navigate('Products'),
    },
    approved: {
      label: t('loans.apply'),
      onPress: () => navigation.navigate('Products'),
    },
    rejected: {
      label: t('kycStatus.resubmit'),
      onPress: () => navigation.navigate('KycStart'),
    },
  };

  return (
    <Screen
      header={<Header />}
      queries={[query]}
      footer={<Button {...nextActions[status]} />}
    >
      <StateView
        layout="heading"
        icon="card-account-details-outline"
        tone={STATUS_ICONS[status].tone}
        title={t(`kycStatus.${status}.title`)}
        message={t(`kycStatus.${status}.message`)}
      >
        <Row justify="center">
          <StatusBadge status={status} />
        </Row>
      </StateView>
      {decidedAt !== null && (
        <OfficerNote
          reason={
            rejectionReason && t(`enums.KycRejectionReason.${rejectionReason}`)
          }
          note={kyc.officerNote}
          createdAt={decidedAt}
        />
      )}
      <KycSummary kyc={kyc} />
    </Screen>
  );
};

export default KycStatusScreen;
