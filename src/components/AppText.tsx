import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) => {
  const { colors } = useTheme();
  return (
    <Text
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});

export default AppText;
