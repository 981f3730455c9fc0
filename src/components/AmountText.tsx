import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../theme/colors';
import { typography } from '../theme/typography';
import { formatNumber } from '../utils/format';
import AppText from './AppText';

// From here on, an amount in the largest size is wider than a 320 pt screen.
const LONG_AMOUNT = 1_000_000_000;

interface AmountTextProps {
  /** Null shows a dash. */
  amount: number | null;
  color?: ColorName;
  isCompact?: boolean;
}

const AmountText = ({ amount, color, isCompact }: AmountTextProps) => {
  const largeVariant = (amount ?? 0) >= LONG_AMOUNT ? 'title' : 'amount';
  return (
    <AppText
      variant={isCompact ? 'section' : largeVariant}
      color={color}
      maxFontSizeMultiplier={1.2}
    >
      {amount === null ? '–' : formatNumber(amount)}{' '}
      <Text style={isCompact ? styles.compactCurrency : styles.currency}>
        LAK
      </Text>
    </AppText>
  );
};

const styles = StyleSheet.create({
  currency: { fontSize: typography.heading.fontSize },
  compactCurrency: { fontSize: typography.badge.fontSize },
});

export default AmountText;
