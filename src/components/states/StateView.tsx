import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import type { IconName } from '../../theme/symbols';
import AppText from '../AppText';
import Illustration from './Illustration';

const LAYOUTS = {
  screen: { illustrationScale: 1, titleVariant: 'title' },
  heading: { illustrationScale: 0.8, titleVariant: 'title' },
  card: { illustrationScale: 0.65, titleVariant: 'heading' },
} as const;

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  layout?: keyof typeof LAYOUTS;
}

/** An illustration, a title and a sentence, with the next actions as `children`. */
const StateView = ({
  icon,
  tone = 'primary',
  title,
  message,
  layout = 'screen',
  children,
}: StateViewProps) => {
  const { height } = useWindowDimensions();
  const fullSize = Math.min(144, Math.round(height * 0.18));
  const { illustrationScale, titleVariant } = LAYOUTS[layout];
  const fillsScreen = layout === 'screen';

  return (
    <View style={[styles.state, fillsScreen && styles.centered]}>
      <Illustration
        icon={icon}
        tone={tone}
        size={fullSize * illustrationScale}
      />
      <View style={fillsScreen && styles.spacedText}>
        <AppText
          role="heading"
          variant={titleVariant}
          align="center"
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  state: { gap: spacing.md },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  spacedText: { marginVertical: spacing.sm },
});

export default StateView;
