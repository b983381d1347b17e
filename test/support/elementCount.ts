import { waitFor } from '@testing-library/react-native';

/** With `toHaveLength`, each failed attempt would spend seconds formatting the elements' fibers. */
export function waitUntilElementCount(queryElements, expectedCount) {
  return waitFor(() => expect(queryElements().length).toBe(expectedCount));
}
