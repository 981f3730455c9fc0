import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { TonedIcon } from '../theme/symbols';
import Icon from './Icon';

interface IconTileProps extends TonedIcon {
  size?: number;
}

const IconTile = ({ icon, tone, size = 40 }: IconTileProps) => {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View
      style={[styles.tile, shape, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
