import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/dimensions';
import AppText from '../AppText';

const PhonePrefix = () => {
  const { colors } = useTheme();
  return (
    <View style={[styles.prefix, { borderColor: colors.border }]}>
      <AppText variant="heading">+856</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  prefix: { paddingRight: spacing.sm, borderRightWidth: 1 },
});

export default PhonePrefix;
