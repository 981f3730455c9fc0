import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/dimensions';

interface ColumnsProps extends PropsWithChildren {
  minWidth?: number;
}

/** Equal columns that stack on a narrow screen or with large text. */
const Columns = ({ minWidth = 130, children }: ColumnsProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});

export default Columns;
