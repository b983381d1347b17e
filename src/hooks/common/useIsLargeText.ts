import { useWindowDimensions } from 'react-native';

const REGULAR_MAX_FONT_SCALE = 1.4;

/** True when the system's text size leaves no room for text in narrow columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > REGULAR_MAX_FONT_SCALE;
}
