import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../hooks/useServices';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const Touchable = ({
  // Android keeps a view disabled when `disabled` changes from true to undefined.
  disabled = false,
  style,
  onPress,
  ...props
}: TouchableProps) => {
  const { lock } = useServices();

  const handlePress = () => {
    // A screen reader presses a control without a touch event.
    lock.recordActivity();
    onPress();
  };

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.985 }] },
});

export default Touchable;
