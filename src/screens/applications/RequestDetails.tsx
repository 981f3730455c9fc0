import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/layout/Divider';
import { useFormat } from '../../hooks/useFormat';
import type { PurposeCategory } from '../../services/api/schema';
import { formatAmount, formatApr } from '../../utils/format';
import { calculateMonthlyPayment, type LoanTerms } from '../../utils/repayment';

interface RequestDetailsProps {
  terms: LoanTerms;
  purposeCategory: PurposeCategory | null;
  purposeText: string | null;
}

const RequestDetails = ({
  terms,
  purposeCategory,
  purposeText,
}: RequestDetailsProps) => {
  const { t } = useTranslation();
  const { formatMonths } = useFormat();

  return (
    <>
      <DetailRow label={t('loan.amount')} value={formatAmount(terms.amount)} />
      <DetailRow
        label={t('loan.term')}
        value={formatMonths(terms.termMonths)}
      />
      <DetailRow label={t('loan.maxApr')} value={formatApr(terms.apr)} />
      <DetailRow
        label={t('loan.purpose')}
        value={purposeCategory && t(`enums.PurposeCategory.${purposeCategory}`)}
      />
      <AppText color="textSecondary">{purposeText}</AppText>
      <Divider />
      <View>
        <DetailRow
          isProminent
          label={t('loan.indicativeMonthly')}
          value={formatAmount(calculateMonthlyPayment(terms))}
        />
        <AppText variant="caption" color="textSecondary">
          {t('loan.finalTerms')}
        </AppText>
      </View>
    </>
  );
};

export default RequestDetails;
