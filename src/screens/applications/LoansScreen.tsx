import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ListScreen from '../../components/layout/ListScreen';
import PageTitle from '../../components/layout/PageTitle';
import StateView from '../../components/states/StateView';
import { useLoans } from '../../hooks/useApplications';
import type { TabScreenProps } from '../../navigation/types';
import { filterLoans, type LoanSummary } from '../../utils/loans';
import LoanCard from './LoanCard';
import StatusFilter from './StatusFilter';

const LoansScreen = ({ navigation, route }: TabScreenProps<'Loans'>) => {
  const { t } = useTranslation();
  const { query, loans } = useLoans();
  const selectedStatus = route.params?.status;

  const handleApply = () => navigation.navigate('Products');
  const handleOpen = ({ id, status }: LoanSummary) =>
    navigation.navigate(
      status === 'draft' ? 'ApplicationForm' : 'ApplicationDetail',
      { applicationId: id },
    );

  const emptyState =
    loans.length === 0 ? (
      <StateView
        icon="file-document-outline"
        title={t('loans.emptyTitle')}
        message={t('loans.emptyMessage')}
      >
        <Button label={t('home.seeLoans')} onPress={handleApply} />
      </StateView>
    ) : (
      <StateView
        icon="filter-outline"
        tone="neutral"
        title={t('loans.noMatchTitle')}
        message={t('loans.noMatchMessage')}
      >
        <Button
          variant="secondary"
          label={t('loans.showAll')}
          onPress={() => navigation.setParams({ status: undefined })}
        />
      </StateView>
    );

  return (
    <ListScreen
      header={
        <PageTitle title={t('tabs.Loans')}>
          <IconButton
            variant="primary"
            icon="plus"
            label={t('loans.apply')}
            onPress={handleApply}
          />
        </PageTitle>
      }
      listHeader={
        loans.length > 0 && (
          <StatusFilter
            loans={loans}
            selectedStatus={selectedStatus}
            onSelect={status => navigation.setParams({ status })}
          />
        )
      }
      query={query}
      items={filterLoans(loans, selectedStatus)}
      renderItem={loan => (
        <LoanCard loan={loan} onPress={() => handleOpen(loan)} />
      )}
      emptyState={emptyState}
    />
  );
};

export default LoansScreen;
