/** True when `expected` is not part of the filter, or equals `actual`. */
export function matchesValue<Value>(actual: Value, expected: Value | undefined): boolean {
  return expected === undefined || actual === expected;
}

/** Orders ISO dates and timestamps, earliest first. */
export function compareDates(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

export function compareNames(left: string, right: string): number {
  return left.localeCompare(right, 'en', { numeric: true });
}
