import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAnimation } from '../../hooks/useAnimation';
import { useTheme } from '../../hooks/useTheme';
import { cardShadow } from '../../theme/dimensions';
import type { TonedIcon } from '../../theme/symbols';
import Icon from '../Icon';

interface IllustrationProps extends TonedIcon {
  size: number;
}

const Illustration = ({ icon, tone, size }: IllustrationProps) => {
  const { colors } = useTheme();
  const scale = useAnimation(450).interpolate({
    inputRange: [0, 0.8, 1],
    outputRange: [0.7, 1.06, 1],
  });
  const width = size * 1.3;
  const tileStyle = {
    width: size * 0.58,
    height: size * 0.58,
    borderRadius: size * 0.18,
    backgroundColor: colors.surface,
    transform: [{ scale }],
  };

  return (
    <View aria-hidden style={[styles.centered, { width, height: size }]}>
      <Svg
        width={width}
        height={size}
        viewBox="0 0 130 100"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={65} cy={50} r={50} fill={colors[`${tone}Tint`]} />
        <Path
          d="M117 11l7.5 7.5-7.5 7.5-7.5-7.5zM17 15l3 3-3 3-3-3z"
          fill={colors.accent}
        />
        <Path d="M124 70l3 3-3 3-3-3z" fill={colors[tone]} />
        <Path
          d="M9 63l5.5 5.5L9 74l-5.5-5.5z"
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.6}
        />
      </Svg>
      <Animated.View style={[styles.centered, styles.tile, tileStyle]}>
        <Icon name={icon} size={Math.round(size * 0.36)} color={tone} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  centered: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { boxShadow: cardShadow },
});

export default Illustration;
