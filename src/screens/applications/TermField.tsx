import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Field from '../../components/form/Field';
import InputBox from '../../components/form/InputBox';
import IconTile from '../../components/IconTile';
import HorizontalScroll from '../../components/layout/HorizontalScroll';
import Touchable from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import type { ProductRead } from '../../services/api/schema';
import { sizes, spacing } from '../../theme/dimensions';
import {
  clampTerm,
  type ApplicationFields,
  type ApplicationFormValues,
} from '../../utils/forms/applicationForm';

const COMMON_TERMS = [3, 6, 12, 18, 24, 30, 36, 48, 60];

export interface TermsInputProps {
  control: Control<ApplicationFormValues, unknown, ApplicationFields>;
  product: ProductRead;
}

const TermField = ({ control, product }: TermsInputProps) => {
  const { t } = useTranslation();
  const { formatMonths } = useFormat();
  const controller = useController({ control, name: 'termMonths' });
  const { value, onChange } = controller.field;
  const suggestedTerms = [
    ...new Set(COMMON_TERMS.map(term => clampTerm(term, product))),
  ];

  const handleStep = (step: number) => {
    const term = clampTerm(value + step, product);
    onChange(term);
    AccessibilityInfo.announceForAccessibility(formatMonths(term));
  };

  const renderStepButton = (icon: 'minus' | 'plus', step: number) => (
    <Touchable
      aria-label={t(`applicationForm.termSteps.${icon}`)}
      onPress={() => handleStep(step)}
      style={styles.stepButton}
    >
      <IconTile
        icon={icon}
        tone={
          clampTerm(value + step, product) === value ? 'neutral' : 'primary'
        }
        size={sizes.touchTarget}
      />
    </Touchable>
  );

  return (
    <Field controller={controller} label={t('loan.term')}>
      <InputBox isInvalid={controller.fieldState.invalid}>
        {renderStepButton('minus', -1)}
        <AppText variant="heading" align="center" style={styles.value}>
          {formatMonths(value)}
        </AppText>
        {renderStepButton('plus', 1)}
      </InputBox>
      <View style={styles.suggestions}>
        <HorizontalScroll role="radiogroup" aria-label={t('loan.term')}>
          {suggestedTerms.map(term => (
            <Chip
              key={term}
              label={String(term)}
              accessibilityLabel={formatMonths(term)}
              isSelected={term === value}
              onPress={() => onChange(term)}
            />
          ))}
        </HorizontalScroll>
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  stepButton: { marginHorizontal: -11 },
  value: { flex: 1 },
  suggestions: { marginTop: spacing.xs },
});

export default TermField;
