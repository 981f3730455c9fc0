import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import Row from '../../components/layout/Row';
import { useFormat } from '../../hooks/useFormat';
import { formatAmount, formatApr } from '../../utils/format';
import { calculateMonthlyPayment, type LoanTerms } from '../../utils/repayment';

interface TermsComparisonProps {
  requested: LoanTerms;
  approved: LoanTerms;
}

const TermsComparison = ({ requested, approved }: TermsComparisonProps) => {
  const { t } = useTranslation();
  const { formatMonths } = useFormat();

  const renderRow = (label: string, format: (terms: LoanTerms) => string) => (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Row>
        <AppText color="textSecondary" style={styles.cell}>
          {format(requested)}
        </AppText>
        <AppText variant="label" align="right" style={styles.cell}>
          {format(approved)}
        </AppText>
      </Row>
    </View>
  );

  return (
    <Card>
      <Row>
        <AppText variant="label" color="textSecondary" style={styles.cell}>
          {t('applicationDetail.requestedTerms')}
        </AppText>
        <AppText
          variant="label"
          color="success"
          align="right"
          style={styles.cell}
        >
          {t('applicationDetail.approvedTerms')}
        </AppText>
      </Row>
      <Divider />
      {renderRow(t('loan.amount'), terms => formatAmount(terms.amount))}
      {renderRow(t('loan.term'), terms => formatMonths(terms.termMonths))}
      {renderRow(t('loan.apr'), terms => formatApr(terms.apr))}
      {renderRow(t('loan.indicativeMonthly'), terms =>
        formatAmount(calculateMonthlyPayment(terms)),
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  cell: { flex: 1 },
});

export default TermsComparison;
