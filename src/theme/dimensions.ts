export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { control: 12, card: 16, large: 20, round: 999 };

export const sizes = { control: 52, touchTarget: 44 };

export const cardShadow = '0 2px 8px rgba(20, 33, 58, 0.07)';

// The ring separates the element from a dark card, on which a shadow is invisible.
export const floatingShadow =
  '0 6px 24px rgba(11, 18, 32, 0.3), 0 0 0 1px rgba(132, 144, 163, 0.4)';
