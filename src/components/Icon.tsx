import { createIconSet } from '@react-native-vector-icons/common';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import glyphs from '../theme/glyphs.json';
import type { IconName } from '../theme/symbols';

// The icon package's own set would add the names of 7,000 unused glyphs to the bundle.
const MaterialDesignIcons = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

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
