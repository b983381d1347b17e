/**
 * Returns false when `record` differs from the submitted `fields`, whose text the server trims.
 * A repeated client id returns the first attempt's record, which may have been corrected since.
 */
export function isSavedAs(
  record: Record<string, unknown>,
  fields: Record<string, unknown>,
): boolean {
  return Object.entries(fields).every(
    ([name, value]) => record[name] === (typeof value === 'string' ? value.trim() : value),
  );
}
