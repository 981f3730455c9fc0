import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Brand from '../../components/Brand';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/layout/ListCard';
import PageTitle from '../../components/layout/PageTitle';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/ListRow';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import StatusBadge from '../../components/StatusBadge';
import Touchable from '../../components/Touchable';
import { useActivity } from '../../hooks/useAccount';
import { useLoans } from '../../hooks/useApplications';
import { useCustomerName, useKyc } from '../../hooks/useKyc';
import type { TabScreenProps } from '../../navigation/types';
import { sizes } from '../../theme/dimensions';
import { getGivenName } from '../../utils/format';
import BiometricOffer from './BiometricOffer';
import CurrentLoanCard from './CurrentLoanCard';
import KycBanner from './KycBanner';
import LoanCounts from './LoanCounts';
import RecentActivity from './RecentActivity';

const HomeScreen = ({ navigation }: TabScreenProps<'Home'>) => {
  const { t } = useTranslation();
  const kycQuery = useKyc();
  const activityQuery = useActivity();
  const { query: loansQuery, loans } = useLoans();
  const name = useCustomerName();
  const isFocused = useIsFocused();
  const queries = [kycQuery, loansQuery, activityQuery];
  const kyc = kycQuery.data;
  const isApproved = kyc?.status === 'approved';

  const handleOpenProducts = () => navigation.navigate('Products');

  const header = (
    <Row justify="space-between">
      <Brand />
      <Touchable
        aria-label={t('tabs.Profile')}
        onPress={() => navigation.navigate('Profile')}
      >
        <Avatar name={name} size={sizes.touchTarget} />
      </Touchable>
    </Row>
  );

  const overview = isApproved ? (
    <>
      <CurrentLoanCard loans={loans} />
      <LoanCounts
        loans={loans}
        onSelect={status => navigation.navigate('Loans', { status })}
      />
      <Button
        icon="plus"
        label={t('loans.apply')}
        onPress={handleOpenProducts}
      />
    </>
  ) : (
    <>
      <KycBanner status={kyc?.status ?? 'draft'} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="cash-multiple" tone="primary" />}
          title={t('home.seeLoans')}
          subtitle={t('home.seeLoansHint')}
          onPress={handleOpenProducts}
        />
      </ListCard>
    </>
  );

  return (
    <Screen header={header} queries={queries}>
      <PageTitle
        title={
          name
            ? t('home.greetingWithName', { name: getGivenName(name) })
            : t('home.greeting')
        }
      >
        {isApproved && (
          <StatusBadge status="verified" label={t('home.identityVerified')} />
        )}
      </PageTitle>
      {kyc !== undefined && activityQuery.data && loansQuery.data ? (
        <>
          {overview}
          <RecentActivity events={activityQuery.data} canApply={isApproved} />
        </>
      ) : (
        <QueryPlaceholder queries={queries} />
      )}
      {isFocused && <BiometricOffer />}
    </Screen>
  );
};

export default HomeScreen;
