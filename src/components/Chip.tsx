import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, sizes } from '../theme/dimensions';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress(): void;
}

const Chip = ({
  label,
  accessibilityLabel,
  isSelected,
  onPress,
}: ChipProps) => {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.surface;
  const borderColor = isSelected ? colors.primary : colors.border;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      <AppText variant="option" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});

export default Chip;
