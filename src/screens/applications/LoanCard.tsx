import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import ListCard from '../../components/layout/ListCard';
import Row from '../../components/layout/Row';
import ListRow from '../../components/ListRow';
import StatusBadge from '../../components/StatusBadge';
import Touchable from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { PRODUCT_ICONS } from '../../theme/symbols';
import type { LoanSummary } from '../../utils/loans';

interface LoanCardProps {
  loan: LoanSummary;
  onPress(): void;
}

const LoanCard = ({ loan, onPress }: LoanCardProps) => {
  const { t } = useTranslation();
  const { formatDate, formatMonths, getProductName } = useFormat();
  const termMonths = loan.approvedTermMonths ?? loan.termMonths;
  const date = formatDate(loan.submittedAt ?? loan.createdAt);

  return (
    <Touchable onPress={onPress}>
      <ListCard>
        <ListRow
          isProminent
          leading={
            <IconTile {...PRODUCT_ICONS[loan.productCategory]} size={44} />
          }
          title={getProductName(loan)}
          subtitle={
            loan.reference ??
            t(loan.isOnDeviceOnly ? 'drafts.onDevice' : 'drafts.notSubmitted')
          }
          trailing={<StatusBadge status={loan.status} />}
        />
        <Row justify="space-between" canWrap style={styles.figures}>
          <AmountText isCompact amount={loan.approvedAmount ?? loan.amount} />
          <AppText variant="caption" color="textSecondary">
            {termMonths ? `${formatMonths(termMonths)} · ${date}` : date}
          </AppText>
        </Row>
      </ListCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  figures: { paddingVertical: 10 },
});

export default LoanCard;
