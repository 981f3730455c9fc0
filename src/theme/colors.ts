export const lightColors = {
  background: '#F6F8FB',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF0F5',
  border: '#E1E6EE',
  inputBorder: '#8490A3',
  text: '#14213A',
  textSecondary: '#5A6679',
  primary: '#1763D6',
  primaryTint: '#E8F0FE',
  onPrimary: '#FFFFFF',
  neutral: '#5A6679',
  neutralTint: '#EDF0F5',
  success: '#13753C',
  successTint: '#E3F6EA',
  warning: '#8A5700',
  warningTint: '#FFF3D6',
  danger: '#C0262D',
  dangerTint: '#FDECEC',
  violet: '#5B3FC4',
  violetTint: '#EFEBFD',
  accent: '#F7B928',
  accentLight: '#FFD76E',
  onAccent: '#0B2A5E',
  gradientStart: '#155BC6',
  gradientEnd: '#0B2A5E',
  onGradient: '#FFFFFF',
  onGradientMuted: '#FFFFFF40',
  scrim: '#0B1220B3',
  transparent: 'transparent',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A colour that has a matching `${tone}Tint` background. */
export type Tone =
  'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'violet';

export const darkColors: Colors = {
  ...lightColors,
  background: '#11151B',
  surface: '#1C2129',
  surfaceMuted: '#2A313C',
  border: '#2F3744',
  inputBorder: '#6B7789',
  text: '#F3F6FA',
  textSecondary: '#A5B0C0',
  primary: '#7DB4FF',
  primaryTint: '#17304F',
  onPrimary: '#0B1B33',
  neutral: '#A5B0C0',
  neutralTint: '#2A313C',
  success: '#6FD695',
  successTint: '#15311F',
  warning: '#F5C563',
  warningTint: '#382B0E',
  danger: '#FF9B9B',
  dangerTint: '#3D1C1E',
  violet: '#BFAEFF',
  violetTint: '#2A2350',
};
