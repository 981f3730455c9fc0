import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/dimensions';

const DIAMONDS = [20, 44, 68, 92]
  .map(
    radius =>
      `M100 ${100 - radius}l${radius} ${radius} -${radius} ${radius} -${radius} -${radius}z`,
  )
  .join('');

const GradientCard = ({ children }: PropsWithChildren) => {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={[styles.card, { backgroundColor: colors.gradientStart }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        <Svg width={200} height={200} style={styles.pattern}>
          <Path
            d={DIAMONDS}
            fill="none"
            stroke={colors.onGradient}
            strokeWidth={7}
            opacity={0.1}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.large,
    overflow: 'hidden',
  },
  pattern: { position: 'absolute', top: -46, right: -44 },
});

export default GradientCard;
