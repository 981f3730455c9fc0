import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListCard from '../../components/layout/ListCard';
import Row from '../../components/layout/Row';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/dimensions';
import { formatAmount, formatApr } from '../../utils/format';
import { calculateMonthlyPayment, type LoanTerms } from '../../utils/repayment';

interface TermsComparisonProps {
  requested: LoanTerms;
  approved: LoanTerms;
}

const TermsComparison = ({ requested, approved }: TermsComparisonProps) => {
  const { t } = useTranslation();
  const { formatMonths } = useFormat();

  const renderRow = (
    label: string,
    format: (terms: LoanTerms) => string,
    requestedLabel = label,
  ) => (
    <Row accessible style={styles.row}>
      <View style={styles.cell}>
        <AppText variant="caption" color="textSecondary">
          {requestedLabel}
        </AppText>
        <AppText>{format(requested)}</AppText>
      </View>
      <View style={styles.cell}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="label" color="success">
          {format(approved)}
        </AppText>
      </View>
    </Row>
  );

  return (
    <ListCard>
      <Row style={styles.row}>
        <AppText variant="label" style={styles.cell}>
          {t('applicationDetail.requestedTerms')}
        </AppText>
        <AppText variant="label" color="success" style={styles.cell}>
          {t('applicationDetail.approvedTerms')}
        </AppText>
      </Row>
      {renderRow(t('loan.amount'), terms => formatAmount(terms.amount))}
      {renderRow(t('loan.term'), terms => formatMonths(terms.termMonths))}
      {renderRow(
        t('loan.apr'),
        terms => formatApr(terms.apr),
        t('loan.maxApr'),
      )}
      {renderRow(t('loan.indicativeMonthly'), terms =>
        formatAmount(calculateMonthlyPayment(terms)),
      )}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  cell: { flex: 1 },
});

export default TermsComparison;
