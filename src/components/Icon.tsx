import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import type { IconName } from '../theme/symbols';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const Icon = ({ name, size = 22, color = 'textSecondary' }: IconProps) => {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};

export default Icon;
