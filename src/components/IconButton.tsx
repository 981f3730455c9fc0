import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { cardShadow, radii, sizes } from '../theme/dimensions';
import type { IconName } from '../theme/symbols';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', content: 'text' },
  primary: { background: 'primary', content: 'onPrimary' },
  plain: { background: 'transparent', content: 'textSecondary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  onPress(): void;
}

const IconButton = ({
  icon,
  label,
  variant = 'surface',
  onPress,
}: IconButtonProps) => {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'plain' && styles.raised,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={24} color={content} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: { boxShadow: cardShadow },
});

export default IconButton;
