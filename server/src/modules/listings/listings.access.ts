import { assertManager, hasRole, isManager, type AuthenticatedUser } from '../../common/access.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../common/errors.js';
import type { Database } from '../../database/connection.js';
import { findListing, findVisibleListing, type ListingRow } from './listings.repository.js';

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

/** A manager also decides on an archived listing, so that archiving cannot prevent a takedown. */
export async function getListingForDecision(
  db: Database,
  user: AuthenticatedUser,
  listingId: string,
): Promise<ListingRow> {
  const listing = isManager(user, 'expert')
    ? await findListing(db, listingId)
    : await findVisibleListing(db, user.id, listingId);
  if (!listing) {
    throw new NotFoundError('Listing', listingId);
  }
  assertManager(user, 'expert');
  return listing;
}

export function assertNotOwnListing(user: AuthenticatedUser, listing: ListingRow): void {
  if (listing.expertId === user.id) {
    throw new ForbiddenError(`User ${user.id} is the expert of listing ${listing.id}`);
  }
}

export function assertNotTakenDown({ id, takenDownAt }: ListingRow): void {
  if (takenDownAt) {
    throw new ConflictError('listing_taken_down', `Listing ${id} was taken down by a manager`);
  }
}
