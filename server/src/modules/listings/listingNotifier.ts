import type { Transaction } from '../../database/connection.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { ListingRow } from './listings.repository.js';

type ListingMessage = { kind: string; emailSubject: string; paragraphs: string[] };

function createDraft(
  userId: string,
  listing: ListingRow,
  { kind, emailSubject, paragraphs }: ListingMessage,
): NotificationDraft {
  return {
    userId,
    kind,
    category: 'memberships',
    topic: 'listings',
    section: 'expert',
    refId: listing.id,
    subject: listing.title,
    email: { subject: emailSubject, text: paragraphs.join('\n\n') },
  };
}

/** No message names a reporter or the manager who decided. */
export class ListingNotifier {
  constructor(private readonly services: MembershipServices & NotificationServices) {}

  async notifyReport(transaction: Transaction, listing: ListingRow): Promise<void> {
    const { membershipService, notificationService } = this.services;
    const managerIds = await membershipService.listSectionUserIds(transaction, 'expert', [
      'manager',
    ]);
    const message = {
      kind: 'listing_reported',
      emailSubject: 'A listing was reported',
      paragraphs: [
        `The listing “${listing.title}” was reported.`,
        'To keep it or take it down, open Reported listings in the Expert section’s staff tools in Quadra.',
      ],
    };
    await notificationService.createNotifications(
      transaction,
      managerIds
        .filter(userId => userId !== listing.expertId)
        .map(userId => createDraft(userId, listing, message)),
    );
  }

  notifyTakedown(transaction: Transaction, listing: ListingRow): Promise<void> {
    return this.notifyExpert(transaction, listing, {
      kind: 'listing_taken_down',
      emailSubject: 'Your listing was taken down',
      paragraphs: [
        `A manager took down your listing “${listing.title}”, so it is no longer offered in Quadra. Your chats about it stay open.`,
        ...(listing.takedownReason ? [`Reason: ${listing.takedownReason}`] : []),
        'If you disagree, or once you have corrected it, write to Support in the app.',
      ],
    });
  }

  notifyReinstatement(transaction: Transaction, listing: ListingRow): Promise<void> {
    return this.notifyExpert(transaction, listing, {
      kind: 'listing_reinstated',
      emailSubject: 'You can offer your listing again',
      paragraphs: [
        `A manager has allowed your listing “${listing.title}” again.`,
        'It stays archived until you restore it in Quadra.',
      ],
    });
  }

  deleteNotifications(transaction: Transaction, listingId: string): Promise<void> {
    return this.services.notificationService.deleteRecordNotifications(transaction, {
      refIds: [listingId],
      topic: 'listings',
    });
  }

  broadcastChange(
    transaction: Transaction,
    audience: 'everyone' | 'managers:expert',
  ): Promise<void> {
    return this.services.pushService.broadcastChange(transaction, { audience, topic: 'listings' });
  }

  /** Replaces the earlier notifications about the listing, which the decision has made obsolete. */
  private async notifyExpert(
    transaction: Transaction,
    listing: ListingRow,
    message: ListingMessage,
  ): Promise<void> {
    await this.deleteNotifications(transaction, listing.id);
    await this.services.notificationService.createNotifications(transaction, [
      createDraft(listing.expertId, listing, message),
    ]);
  }
}
