import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import type { IconName } from '../../theme/symbols';
import AppText from '../AppText';
import Illustration from './Illustration';

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** For the top of a screen or a card, instead of the middle of an empty screen. */
  isCompact?: boolean;
}

/** An illustration, a title and a sentence, with the next actions as `children`. */
const StateView = ({
  icon,
  tone = 'primary',
  title,
  message,
  isCompact,
  children,
}: StateViewProps) => {
  const { height } = useWindowDimensions();
  const fullSize = Math.min(144, Math.round(height * 0.18));

  return (
    <View style={[styles.state, !isCompact && styles.centered]}>
      <Illustration
        icon={icon}
        tone={tone}
        size={isCompact ? fullSize * 0.72 : fullSize}
      />
      <View style={!isCompact && styles.spacedText}>
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'title'}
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
