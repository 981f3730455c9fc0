import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, sizes, spacing } from '../theme/dimensions';
import AppText from './AppText';
import Touchable from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Sizes the control by its labels. Otherwise Yoga gives it the parent's full width, even in a row. */
  isCompact?: boolean;
  onChange(value: Value): void;
}

const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  isCompact,
  onChange,
}: SegmentedControlProps<Value>) => {
  const { colors } = useTheme();
  // Until one is chosen, every segment is raised, so that it looks pressable.
  const isEmpty = options.every(option => option.value !== value);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isCompact && styles.growingSegment,
              isEmpty && { backgroundColor: colors.surface },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
    padding: 3,
    borderRadius: radii.control,
  },
  segment: {
    minHeight: sizes.touchTarget,
    minWidth: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 3,
  },
  growingSegment: { flexGrow: 1 },
});

export default SegmentedControl;
