import type { ListingRow } from './listings.repository.js';
import type { Listing } from './listings.schemas.js';

export function toListing(row: ListingRow): Listing {
  return {
    ...row,
    takenDownAt: row.takenDownAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
