import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import HorizontalScroll from '../../components/layout/HorizontalScroll';
import Row from '../../components/layout/Row';
import Touchable from '../../components/Touchable';
import {
  applicationStatusValues,
  type ApplicationStatus,
} from '../../services/api/schema';
import { spacing } from '../../theme/dimensions';
import { STATUS_ICONS } from '../../theme/symbols';
import { filterLoans, type LoanSummary } from '../../utils/loans';

interface LoanCountsProps {
  loans: LoanSummary[];
  onSelect(status: ApplicationStatus): void;
}

const LoanCounts = ({ loans, onSelect }: LoanCountsProps) => {
  const { t } = useTranslation();
  if (loans.length === 0) {
    return null;
  }

  return (
    <HorizontalScroll>
      {applicationStatusValues.map(status => {
        const count = filterLoans(loans, status).length;
        return (
          count > 0 && (
            <Touchable
              key={status}
              onPress={() => onSelect(status)}
              style={styles.tile}
            >
              <Card style={styles.card}>
                <Row justify="space-between">
                  <AppText variant="title">{count}</AppText>
                  <IconTile {...STATUS_ICONS[status]} size={30} />
                </Row>
                <AppText variant="caption" color="textSecondary">
                  {t(`status.${status}`)}
                </AppText>
              </Card>
            </Touchable>
          )
        );
      })}
    </HorizontalScroll>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 102 },
  card: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

export default LoanCounts;
