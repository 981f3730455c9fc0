import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/AppText';
import DetailRow from '../../components/DetailRow';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme/colors';
import { formatAmount } from '../../utils/format';
import type { Instalment } from '../../utils/repayment';

const CHART_HEIGHT = 120;
const BAR_WIDTH = 0.75;

interface ScheduleChartProps {
  instalments: Instalment[];
  principal: number;
  interest: number;
}

/** One bar per month, with the interest stacked on the principal. */
const ScheduleChart = ({
  instalments,
  principal,
  interest,
}: ScheduleChartProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxPayment = Math.max(...instalments.map(({ payment }) => payment));

  const createBarsPath = (field: 'payment' | 'principal') =>
    instalments
      .map(
        (instalment, index) =>
          `M${index} 1V${(1 - instalment[field] / maxPayment).toFixed(4)}h${BAR_WIDTH}V1z`,
      )
      .join('');

  const renderLegend = (color: ColorName, label: string, amount: number) => (
    <Row gap="sm">
      <Icon name="square-rounded" size={16} color={color} />
      <View style={styles.legendText}>
        <DetailRow label={label} value={formatAmount(amount)} />
      </View>
    </Row>
  );

  return (
    <Card title={t('schedule.chartTitle')}>
      <View aria-hidden>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${instalments.length - 1 + BAR_WIDTH} 1`}
          preserveAspectRatio="none"
        >
          <Path d={createBarsPath('payment')} fill={colors.accent} />
          <Path d={createBarsPath('principal')} fill={colors.primary} />
        </Svg>
        <Row justify="space-between">
          <AppText variant="caption" color="textSecondary">
            {t('schedule.month', { month: 1 })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('schedule.month', { month: instalments.length })}
          </AppText>
        </Row>
      </View>
      {renderLegend('primary', t('schedule.principal'), principal)}
      {renderLegend('accent', t('schedule.cost'), interest)}
    </Card>
  );
};

const styles = StyleSheet.create({
  legendText: { flex: 1 },
});

export default ScheduleChart;
