import * as z from 'zod';
import { ValidationError } from './errors.js';
import { LIMITS } from './limits.js';

const DEFAULT_PAGE_SIZE = 20;
const CURSOR_MAX_LENGTH = 1000;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageQuerySchema = z.object({
  cursor: z.string().max(CURSOR_MAX_LENGTH).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageMaxSize).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export function decodeCursor<Cursor>(
  cursor: string | undefined,
  schema: z.ZodType<Cursor>,
): Cursor | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError({
      cursor: { code: 'invalid', message: 'Expected the nextCursor of a previous page' },
    });
  }
}

/** Builds a page from a query for `limit + 1` rows. The extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => object,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getCursor(lastItem))).toString('base64url'),
  };
}
