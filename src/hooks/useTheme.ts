import { createContext, useContext } from 'react';
import { darkColors, lightColors } from '../theme/colors';

export const DarkThemeContext = createContext(false);

export function useTheme() {
  const isDark = useContext(DarkThemeContext);
  return { isDark, colors: isDark ? darkColors : lightColors };
}
