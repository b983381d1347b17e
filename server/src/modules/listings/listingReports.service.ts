import { assertManager, type AuthenticatedUser } from '../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { ListingNotifier } from './listingNotifier.js';
import {
  closeReports,
  hasOpenReport,
  listReportedListingPage,
  upsertReport,
} from './listingReports.repository.js';
import type {
  ReportedListing,
  ReportedListingsQuery,
  ReportReason,
} from './listingReports.schemas.js';
import {
  assertNotOwnListing,
  assertNotTakenDown,
  getListingForDecision,
  getVisibleListing,
} from './listings.access.js';
import { toListing } from './listings.mapper.js';
import { lockListing, updateListingRow } from './listings.repository.js';
import { listingCursorSchema } from './listings.schemas.js';

/** Users report listings, and the Expert section's managers decide. Repeating a write changes nothing. */
export class ListingReportService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: ListingNotifier,
  ) {}

  async listReportedListings(
    user: AuthenticatedUser,
    { status, cursor, limit }: ReportedListingsQuery,
  ): Promise<Page<ReportedListing>> {
    assertManager(user, 'expert');
    const position = decodeCursor(cursor, listingCursorSchema);
    const rows = await listReportedListingPage(this.dependencies.db, status, position, limit + 1);
    const listings = rows.map(row => ({ ...row, ...toListing(row) }));
    return createPage(listings, limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  /** Only the report that opens a review notifies the managers. */
  reportListing(user: AuthenticatedUser, listingId: string, reason: ReportReason): Promise<void> {
    const report = {
      listingId,
      reporterId: user.id,
      reason,
      createdAt: this.dependencies.clock.now(),
    };
    return this.runLocked(listingId, async transaction => {
      const listing = await getVisibleListing(transaction, user, listingId);
      assertNotOwnListing(user, listing);
      const wasUnderReview = await hasOpenReport(transaction, listingId);
      if (!(await upsertReport(transaction, report, listing.updatedAt))) {
        return;
      }
      if (!wasUnderReview) {
        await this.notifier.notifyReport(transaction, listing);
      }
      await this.notifier.broadcastChange(transaction, 'managers:expert');
    });
  }

  dismissReports(user: AuthenticatedUser, listingId: string): Promise<void> {
    return this.runLocked(listingId, async transaction => {
      const listing = await getListingForDecision(transaction, user, listingId);
      assertNotOwnListing(user, listing);
      assertNotTakenDown(listing);
      await closeReports(transaction, listingId);
      await this.notifier.deleteNotifications(transaction, listingId);
      await this.notifier.broadcastChange(transaction, 'managers:expert');
    });
  }

  takeDownListing(
    user: AuthenticatedUser,
    listingId: string,
    reason: string | null = null,
  ): Promise<void> {
    return this.runLocked(listingId, async transaction => {
      const listing = await getListingForDecision(transaction, user, listingId);
      if (listing.takenDownAt && listing.takedownReason === reason) {
        return;
      }
      assertNotTakenDown(listing);
      const updatedListing = await updateListingRow(transaction, listingId, {
        status: 'archived',
        takenDownAt: this.dependencies.clock.now(),
        takedownReason: reason,
      });
      await closeReports(transaction, listingId);
      await this.notifier.notifyTakedown(transaction, updatedListing);
      await this.notifier.broadcastChange(transaction, 'everyone');
    });
  }

  /** The listing stays archived, because only its expert publishes it. */
  reinstateListing(user: AuthenticatedUser, listingId: string): Promise<void> {
    return this.runLocked(listingId, async transaction => {
      const listing = await getListingForDecision(transaction, user, listingId);
      assertNotOwnListing(user, listing);
      if (!listing.takenDownAt) {
        return;
      }
      await updateListingRow(transaction, listingId, { takenDownAt: null, takedownReason: null });
      await this.notifier.notifyReinstatement(transaction, listing);
      await this.notifier.broadcastChange(transaction, 'managers:expert');
    });
  }

  private runLocked(
    listingId: string,
    write: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      await lockListing(transaction, listingId);
      await write(transaction);
    });
  }
}
