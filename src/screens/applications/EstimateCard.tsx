import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Divider from '../../components/layout/Divider';
import GradientCard from '../../components/layout/GradientCard';
import Row from '../../components/layout/Row';
import Touchable from '../../components/Touchable';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { sizes } from '../../theme/dimensions';
import { formatApr } from '../../utils/format';
import { createLoanAmountField } from '../../utils/forms/applicationForm';
import { calculateMonthlyPayment } from '../../utils/repayment';
import type { TermsInputProps } from './TermField';

const EstimateCard = ({ control, product }: TermsInputProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [amountText, termMonths] = useWatch({
    control,
    name: ['amount', 'termMonths'],
  });
  const amount = createLoanAmountField(product).safeParse(amountText).data;
  const terms =
    amount === undefined
      ? null
      : { amount, termMonths, apr: Number(product.maxApr) };

  return (
    <GradientCard>
      <AppText color="onGradient">{t('applicationForm.estimateTitle')}</AppText>
      <AmountText
        amount={terms && calculateMonthlyPayment(terms)}
        color="onGradient"
      />
      <Row justify="space-between" canWrap>
        <AppText color="onGradient">
          {terms
            ? t('applicationForm.atMaxApr', { apr: formatApr(terms.apr) })
            : t('applicationForm.estimateHint')}
        </AppText>
        {terms && (
          <Touchable
            onPress={() => navigation.navigate('Schedule', terms)}
            style={styles.link}
          >
            <AppText variant="label" color="accentLight">
              {t('applicationForm.schedule')}
            </AppText>
            <Icon name="chevron-right" size={20} color="accentLight" />
          </Touchable>
        )}
      </Row>
      <Divider color="onGradientMuted" />
      <AppText variant="caption" color="onGradient">
        {t('loan.finalTerms')}
      </AppText>
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export default EstimateCard;
