import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True if a small phone or large text leaves no room for two texts side by side in a row. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
