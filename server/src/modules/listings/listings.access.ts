import { hasRole, type AuthenticatedUser } from '../../common/access.js';
import { ForbiddenError, NotFoundError } from '../../common/errors.js';
import type { Database } from '../../database/connection.js';
import { findVisibleListing, type ListingRow } from './listings.repository.js';

export function assertExpert(user: AuthenticatedUser): void {
  if (!hasRole(user, 'expert', 'member')) {
    throw new ForbiddenError(`User ${user.id} is not a member of section "expert"`);
  }
}

export async function getVisibleListing(
  db: Database,
  user: AuthenticatedUser,
  listingId: string,
): Promise<ListingRow> {
  const listing = await findVisibleListing(db, user.id, listingId);
  if (!listing) {
    throw new NotFoundError('Listing', listingId);
  }
  return listing;
}

export async function getWritableListing(
  db: Database,
  user: AuthenticatedUser,
  listingId: string,
): Promise<ListingRow> {
  const listing = await getVisibleListing(db, user, listingId);
  if (listing.expertId !== user.id) {
    throw new ForbiddenError(`User ${user.id} is not the expert of listing ${listingId}`);
  }
  assertExpert(user);
  return listing;
}
