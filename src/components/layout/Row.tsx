import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/dimensions';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  /** Moves children that do not fit to a new line instead of shrinking them. */
  canWrap?: boolean;
}

const Row = ({ gap = 'md', justify, canWrap, style, ...props }: RowProps) => (
  <View
    {...props}
    style={[
      styles.row,
      canWrap && styles.wrap,
      { columnGap: spacing[gap], justifyContent: justify },
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
