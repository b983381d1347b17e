import type { AuthenticatedUser } from '../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Dependencies } from '../../dependencies.js';
import type { ThreadContactService } from '../chats/threadContacts.service.js';
import { assertExpert, getVisibleListing } from './listings.access.js';
import { LISTED_FIELDS_MAX_COUNT } from './listings.limits.js';
import { toListing } from './listings.mapper.js';
import {
  countListings,
  listListingPage,
  listPublicFields,
  type ListingFilter,
} from './listings.repository.js';
import {
  listingCursorSchema,
  type Listing,
  type ListingTotals,
  type ListListingsQuery,
  type ListOwnListingsQuery,
} from './listings.schemas.js';

/** Every signed-in user reads the public listings, and an expert also reads their archived ones. */
export class ListingService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly threadContactService: ThreadContactService,
  ) {}

  listPublicListings(query: ListListingsQuery): Promise<Page<Listing>> {
    return this.listPage(query);
  }

  listOwnListings(user: AuthenticatedUser, query: ListOwnListingsQuery): Promise<Page<Listing>> {
    assertExpert(user);
    return this.listPage({ ...query, expertId: user.id });
  }

  listFields(): Promise<string[]> {
    return listPublicFields(this.dependencies.db, LISTED_FIELDS_MAX_COUNT);
  }

  async getTotals(user: AuthenticatedUser): Promise<ListingTotals> {
    assertExpert(user);
    const [listingCounts, threadCount] = await Promise.all([
      countListings(this.dependencies.db, user.id),
      this.threadContactService.countExpertThreads(user.id),
    ]);
    return { ...listingCounts, threadCount };
  }

  async getListing(user: AuthenticatedUser, listingId: string): Promise<Listing> {
    return toListing(await getVisibleListing(this.dependencies.db, user, listingId));
  }

  /** Returns the id of the user's thread about the listing, which is created on the first call. */
  async openThread(user: AuthenticatedUser, listingId: string): Promise<string> {
    const listing = await getVisibleListing(this.dependencies.db, user, listingId);
    return this.threadContactService.openExpertThread(user, listing);
  }

  private async listPage({
    cursor,
    limit,
    ...filter
  }: ListingFilter & { cursor?: string; limit: number }): Promise<Page<Listing>> {
    const position = decodeCursor(cursor, listingCursorSchema);
    const rows = await listListingPage(this.dependencies.db, filter, position, limit + 1);
    return createPage(rows.map(toListing), limit, ({ createdAt, id }) => ({ createdAt, id }));
  }
}
