import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii } from '../theme/dimensions';
import { getInitials } from '../utils/format';
import AppText from './AppText';
import Icon from './Icon';

interface AvatarProps {
  name: string | undefined;
  size: number;
}

const Avatar = ({ name, size }: AvatarProps) => {
  const { colors } = useTheme();
  const backgroundColor = name ? colors.accent : colors.primaryTint;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      {name ? (
        <AppText variant="heading" color="onAccent" allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="account-outline" color="primary" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default Avatar;
