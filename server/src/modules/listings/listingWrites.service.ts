import type { ActiveMembership, AuthenticatedUser } from '../../common/access.js';
import { ConflictError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { ChatServices } from '../chats/chats.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { assertExpert, getWritableListing } from './listings.access.js';
import { ACTIVE_LISTINGS_MAX_COUNT, LISTING_WRITES_PER_USER } from './listings.limits.js';
import { toListing } from './listings.mapper.js';
import {
  archiveExpertListings,
  countListings,
  deleteExpertListings,
  findEqualField,
  insertListing,
  updateListingRow,
  type ListingRow,
} from './listings.repository.js';
import type { CreateListingBody, Listing, ListingContent } from './listings.schemas.js';

export type FeatureServices = ChatServices & NotificationServices & UserServices;

/** Adopts the case of a field in use, so that "law" and "Law" are one filter. */
async function resolveField(
  transaction: Transaction,
  field: string,
  listingId: string | null,
): Promise<string> {
  return (await findEqualField(transaction, field, listingId)) ?? field;
}

async function assertWithinLimit(transaction: Transaction, expertId: string): Promise<void> {
  const { activeCount } = await countListings(transaction, expertId);
  if (activeCount > ACTIVE_LISTINGS_MAX_COUNT) {
    throw new ConflictError(
      'listing_limit_reached',
      `User ${expertId} already has ${ACTIVE_LISTINGS_MAX_COUNT} active listings`,
      { params: { limit: ACTIVE_LISTINGS_MAX_COUNT } },
    );
  }
}

export class ListingWriteService {
  private readonly writeLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FeatureServices,
  ) {
    this.writeLimiter = new RateLimiter(dependencies.pool, LISTING_WRITES_PER_USER);
  }

  /** Returns the original listing when `body.clientId` is replayed. */
  createListing(user: AuthenticatedUser, body: CreateListingBody): Promise<Listing> {
    assertExpert(user);
    const now = this.dependencies.clock.now();
    return this.runWrite(user.id, async transaction => {
      const field = await resolveField(transaction, body.field, null);
      return insertListing(transaction, {
        ...body,
        field,
        expertId: user.id,
        createdAt: now,
        updatedAt: now,
      });
    });
  }

  updateListing(user: AuthenticatedUser, id: string, content: ListingContent): Promise<Listing> {
    const updatedAt = this.dependencies.clock.now();
    return this.runWrite(user.id, async transaction => {
      const listing = await getWritableListing(transaction, user, id);
      if (content.title !== listing.title) {
        await this.services.chatLifecycleService.renameListingThreads(
          transaction,
          [id],
          content.title,
        );
      }
      const field = await resolveField(transaction, content.field, id);
      return updateListingRow(transaction, id, { ...content, field, updatedAt });
    });
  }

  /** Succeeds when the listing already has `status`, so that a retry is safe. */
  setStatus(user: AuthenticatedUser, id: string, status: Listing['status']): Promise<Listing> {
    return this.runWrite(user.id, async transaction => {
      const listing = await getWritableListing(transaction, user, id);
      const field = await resolveField(transaction, listing.field, id);
      return updateListingRow(transaction, id, { status, field });
    });
  }

  /** Archives a revoked expert's listings, so that a later membership does not publish them again. */
  async applyRevocation(
    transaction: Transaction,
    { userId, section, role }: Pick<ActiveMembership, 'section' | 'role'> & { userId: string },
  ): Promise<void> {
    if (section === 'expert' && role === 'member') {
      await archiveExpertListings(transaction, userId);
      await this.publishChange(transaction, userId);
    }
  }

  /** Erases the user's listings, and their titles in other users' threads. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const listingIds = await deleteExpertListings(transaction, userId);
    await this.services.chatLifecycleService.renameListingThreads(transaction, listingIds, null);
  }

  /** The expert's row lock serializes their writes, so concurrent ones cannot exceed the limit. */
  private async runWrite(
    expertId: string,
    writeRow: (transaction: Transaction) => Promise<ListingRow>,
  ): Promise<Listing> {
    await this.writeLimiter.countRequest(expertId);
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.services.userService.lockUser(transaction, expertId);
      const row = await writeRow(transaction);
      if (row.status === 'active') {
        await assertWithinLimit(transaction, expertId);
      }
      await this.publishChange(transaction, expertId);
      return toListing(row);
    });
  }

  private publishChange(transaction: Transaction, expertId: string): Promise<void> {
    return this.services.pushService.publishChange(transaction, {
      userIds: [expertId],
      topic: 'listings',
    });
  }
}
