import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme/colors';

interface DividerProps {
  color?: ColorName;
}

const Divider = ({ color = 'border' }: DividerProps) => {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors[color] }]} />;
};

const styles = StyleSheet.create({
  line: { height: 1 },
});

export default Divider;
