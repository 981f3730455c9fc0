import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import GradientCard from '../../components/layout/GradientCard';
import Header from '../../components/layout/Header';
import ListCard from '../../components/layout/ListCard';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/dimensions';
import { formatAmount, formatApr, formatNumber } from '../../utils/format';
import { calculateSchedule } from '../../utils/repayment';
import ScheduleChart from './ScheduleChart';

const ScheduleScreen = ({ route }: ScreenProps<'Schedule'>) => {
  const { t } = useTranslation();
  const { formatMonths } = useFormat();
  const terms = route.params;
  const instalments = calculateSchedule(terms);
  const totalCost = instalments.reduce(
    (sum, { interest }) => sum + interest,
    0,
  );

  return (
    <Screen header={<Header title={t('schedule.title')} />}>
      <GradientCard>
        <AppText color="onGradient">{t('schedule.total')}</AppText>
        <AmountText amount={terms.amount + totalCost} color="onGradient" />
        <AppText color="onGradient">
          {t('schedule.basis', {
            term: formatMonths(instalments.length),
            apr: formatApr(terms.apr),
          })}
        </AppText>
      </GradientCard>
      <ScheduleChart
        instalments={instalments}
        principal={terms.amount}
        interest={totalCost}
      />
      <Notice message={t('schedule.disclaimer')} />
      <ListCard>
        {instalments.map(({ month, payment, principal, interest, balance }) => (
          <View key={month} accessible style={styles.instalment}>
            <Row justify="space-between" canWrap>
              <AppText variant="label">
                {t('schedule.month', { month })}
              </AppText>
              <AppText variant="label">{formatAmount(payment)}</AppText>
            </Row>
            <AppText variant="caption" color="textSecondary">
              {t('schedule.split', {
                principal: formatNumber(principal),
                interest: formatNumber(interest),
              })}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('schedule.balance', { balance: formatAmount(balance) })}
            </AppText>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  instalment: { paddingVertical: spacing.sm },
});

export default ScheduleScreen;
