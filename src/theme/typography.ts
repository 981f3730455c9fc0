// Lao stacks vowels and tone marks above and below the line.
const LINE_HEIGHT_RATIO = 1.65;

// One family per weight: with `fontWeight`, Android falls back to the system font.
const fonts = {
  regular: 'NotoSansLao-Regular',
  medium: 'NotoSansLao-Medium',
  semiBold: 'NotoSansLao-SemiBold',
  bold: 'NotoSansLao-Bold',
};

function createTextStyle(fontFamily: string, fontSize: number) {
  return {
    fontFamily,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
  };
}

export const typography = {
  amount: createTextStyle(fonts.bold, 30),
  title: createTextStyle(fonts.bold, 24),
  section: createTextStyle(fonts.bold, 18),
  heading: createTextStyle(fonts.semiBold, 16),
  input: createTextStyle(fonts.regular, 16),
  label: createTextStyle(fonts.semiBold, 14),
  option: createTextStyle(fonts.medium, 14),
  body: createTextStyle(fonts.regular, 14),
  badge: createTextStyle(fonts.semiBold, 12),
  caption: createTextStyle(fonts.regular, 12),
};

export type TextVariant = keyof typeof typography;
