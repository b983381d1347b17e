import { sql, type RawBuilder } from 'kysely';

/**
 * The right side of `column = any(values)`. Unlike `in`, it accepts an empty array, and its SQL
 * text is the same for any number of values.
 */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql<Value>`any(${values})`;
}
