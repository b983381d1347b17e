import { useWindowDimensions } from 'react-native';

const REGULAR_LINE_COUNT = 2;

/** The line limit of a text in a list row. Larger text gets more lines, so that it is truncated no earlier. */
export function useClampedLineCount(): number {
  return Math.ceil(REGULAR_LINE_COUNT * useWindowDimensions().fontScale);
}
