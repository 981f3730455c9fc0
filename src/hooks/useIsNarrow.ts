import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Whether a small screen or large text leaves no room for several columns of text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
