import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import GradientCard from '../../components/layout/GradientCard';
import Row from '../../components/layout/Row';
import StatusBadge from '../../components/StatusBadge';
import Touchable from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/dimensions';
import {
  getStageIndex,
  LOAN_STAGES,
  type LoanSummary,
} from '../../utils/loans';
import KycBanner from './KycBanner';

interface CurrentLoanCardProps {
  loans: LoanSummary[];
}

/** The newest application in progress, or else the newest disbursed loan. */
const CurrentLoanCard = ({ loans }: CurrentLoanCardProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getProductName } = useFormat();
  const navigation = useStackNavigation();
  const activeLoans = loans.filter(({ status }) => getStageIndex(status) >= 0);
  const loan =
    activeLoans.find(({ status }) => status !== 'disbursed') ?? activeLoans[0];
  if (!loan) {
    return <KycBanner status="approved" />;
  }

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ApplicationDetail', { applicationId: loan.id })
      }
    >
      <GradientCard>
        <Row justify="space-between" canWrap>
          <AppText variant="label" color="onGradient">
            {getProductName(loan)}
          </AppText>
          <StatusBadge isOnGradient status={loan.status} />
        </Row>
        <AmountText
          amount={loan.approvedAmount ?? loan.amount}
          color="onGradient"
        />
        <Row aria-hidden gap="xs" style={styles.stages}>
          {LOAN_STAGES.map((stage, index) => {
            const backgroundColor =
              index <= getStageIndex(loan.status)
                ? colors.accent
                : colors.onGradientMuted;
            return (
              <View key={stage} style={styles.stage}>
                <View style={[styles.bar, { backgroundColor }]} />
                <AppText
                  variant="caption"
                  color="onGradient"
                  allowFontScaling={false}
                >
                  {t(`home.stages.${stage}`)}
                </AppText>
              </View>
            );
          })}
        </Row>
      </GradientCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  stages: { alignItems: 'flex-start' },
  stage: { flexGrow: 1, minWidth: 56, gap: 2 },
  bar: { height: 6, borderRadius: radii.round },
});

export default CurrentLoanCard;
