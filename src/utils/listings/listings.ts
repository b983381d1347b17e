import type { Listing, ListingStatus } from '../../types/listings';

/** In the API, a listing that is taken down has status "archived". */
export function getDisplayStatus({ status, takenDownAt }: Listing): ListingStatus | 'takenDown' {
  return takenDownAt ? 'takenDown' : status;
}
