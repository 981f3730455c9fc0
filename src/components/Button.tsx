import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, sizes, spacing } from '../theme/dimensions';
import type { IconName } from '../theme/symbols';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryTint', content: 'primary' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'dangerTint', content: 'danger' },
  link: { background: 'transparent', content: 'primary' },
  dangerLink: { background: 'transparent', content: 'danger' },
  disabled: { background: 'surfaceMuted', content: 'textSecondary' },
} as const;

export interface ButtonProps {
  label: string;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isPending?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

const Button = ({
  label,
  variant = 'primary',
  icon,
  isDisabled,
  isPending,
  isCompact,
  accessibilityLabel = label,
  onPress,
}: ButtonProps) => {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isPending && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={content}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
});

export default Button;
