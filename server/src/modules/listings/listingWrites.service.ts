import type { ActiveMembership, AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { ConflictError } from '../../common/errors.js';
import { assertCurrentVersion } from '../../common/versions.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { ChatServices } from '../chats/chats.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { assertExpert, assertNotTakenDown, getWritableListing } from './listings.access.js';
import { ACTIVE_LISTINGS_MAX_COUNT } from './listings.limits.js';
import { toListing } from './listings.mapper.js';
import {
  archiveExpertListings,
  countListings,
  deleteExpertListings,
  findCreatedListing,
  findEqualField,
  insertListing,
  lockListing,
  updateListingRow,
} from './listings.repository.js';
import type { CreateListingBody, Listing, UpdateListingBody } from './listings.schemas.js';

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
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FeatureServices,
  ) {}

  createListing(user: AuthenticatedUser, body: CreateListingBody): Promise<Creation<Listing>> {
    assertExpert(user);
    const now = this.dependencies.clock.now();
    const key = { expertId: user.id, clientId: body.clientId };
    return this.runWrite(user.id, async transaction => {
      const original = await findCreatedListing(transaction, key);
      if (original) {
        return { record: toListing(original), isReplay: true };
      }
      const field = await resolveField(transaction, body.field, null);
      const row = await insertListing(transaction, {
        ...body,
        ...key,
        field,
        createdAt: now,
        updatedAt: now,
      });
      await assertWithinLimit(transaction, user.id);
      await this.broadcastChange(transaction);
      return { record: toListing(row), isReplay: false };
    });
  }

  updateListing(
    user: AuthenticatedUser,
    id: string,
    { version, ...content }: UpdateListingBody,
  ): Promise<Listing> {
    const { chatLifecycleService, pushService } = this.services;
    const updatedAt = this.dependencies.clock.now();
    return this.runWrite(user.id, async transaction => {
      const listing = await getWritableListing(transaction, user, id);
      assertCurrentVersion(listing, version);
      if (content.title !== listing.title) {
        await chatLifecycleService.renameListingThreads(transaction, [id], content.title);
      }
      const field = await resolveField(transaction, content.field, id);
      const row = await updateListingRow(transaction, id, { ...content, field, updatedAt });
      if (row.status === 'active') {
        await this.broadcastChange(transaction);
      } else {
        await pushService.publishChange(transaction, { userIds: [user.id], topic: 'listings' });
        // Managers see an archived listing while it is reported or taken down.
        await pushService.broadcastChange(transaction, {
          audience: 'managers:expert',
          topic: 'listings',
        });
      }
      return toListing(row);
    });
  }

  /** Succeeds when the listing already has `status`, so that a retry is safe. */
  setStatus(user: AuthenticatedUser, id: string, status: Listing['status']): Promise<Listing> {
    return this.runWrite(user.id, async transaction => {
      await lockListing(transaction, id);
      const listing = await getWritableListing(transaction, user, id);
      if (listing.status === status) {
        return toListing(listing);
      }
      assertNotTakenDown(listing);
      const field = await resolveField(transaction, listing.field, id);
      const row = await updateListingRow(transaction, id, { status, field });
      if (status === 'active') {
        await assertWithinLimit(transaction, user.id);
      }
      await this.broadcastChange(transaction);
      return toListing(row);
    });
  }

  /** Archives a revoked expert's listings, so that a later membership does not publish them again. */
  async applyRevocation(
    transaction: Transaction,
    { userId, section, role }: Pick<ActiveMembership, 'section' | 'role'> & { userId: string },
  ): Promise<void> {
    if (section === 'expert' && role === 'member') {
      await archiveExpertListings(transaction, userId);
      await this.broadcastChange(transaction);
    }
  }

  /** Erases the user's listings, and their titles in other users' threads and notifications. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const listingIds = await deleteExpertListings(transaction, userId);
    if (listingIds.length > 0) {
      await this.services.chatLifecycleService.renameListingThreads(transaction, listingIds, null);
      await this.services.notificationService.deleteRecordNotifications(transaction, {
        refIds: listingIds,
        topic: 'listings',
      });
      await this.broadcastChange(transaction);
    }
  }

  /** The expert's row lock serializes their writes, which the limit and the version check rely on. */
  private runWrite<Result>(
    expertId: string,
    write: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.services.userService.lockUser(transaction, expertId);
      return write(transaction);
    });
  }

  private broadcastChange(transaction: Transaction): Promise<void> {
    return this.services.pushService.broadcastChange(transaction, {
      audience: 'everyone',
      topic: 'listings',
    });
  }
}
