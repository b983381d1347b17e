import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import { createLineSchema, idSchema } from '../../common/schemas.js';
import { MEMBERSHIP_LIMITS } from './memberships.limits.js';

type NamedTable = 'billingAccounts' | 'classes';

export const nameCursorSchema = z.object({
  name: createLineSchema(MEMBERSHIP_LIMITS.accountNameMaxLength),
  id: idSchema,
});
export type NameCursor = z.infer<typeof nameCursorSchema>;

export function toNameCursor({ name, id }: NameCursor): NameCursor {
  return { name, id };
}

/** The columns of the table's name index, for ORDER BY. */
export function getNameSortKey(table: NamedTable): RawBuilder<unknown> {
  return sql`${sql.ref(`${table}.name`)} collate natural_order, ${sql.ref(`${table}.id`)}`;
}

export function matchAfterName(
  table: NamedTable,
  cursor: NameCursor | undefined,
): RawBuilder<boolean> {
  return cursor ? sql`(${getNameSortKey(table)}) > (${cursor.name}, ${cursor.id})` : sql`true`;
}
