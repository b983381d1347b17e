import type { AuthenticatedUser } from '../../common/access.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { AuthServices } from '../auth/auth.module.js';
import type { BillingServices } from '../billing/billing.module.js';
import type { ChatServices } from '../chats/chats.module.js';
import type { DocumentServices } from '../documents/documents.module.js';
import type { ListingServices } from '../listings/listings.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NewsServices } from '../news/news.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { OfferServices } from '../offers/offers.module.js';
import type { RequestServices } from '../requests/requests.module.js';
import type { RoomServices } from '../rooms/rooms.module.js';
import type { UserServices } from '../users/users.module.js';
import type { Membership } from '../users/users.schemas.js';

export type FeatureServices = AuthServices &
  BillingServices &
  ChatServices &
  DocumentServices &
  ListingServices &
  MembershipServices &
  NewsServices &
  NotificationServices &
  OfferServices &
  RequestServices &
  RoomServices &
  UserServices;

/** The steps of a feature that stores records of a user. */
type FeatureLifecycle = {
  applyRevocation(transaction: Transaction, membership: Membership): Promise<void>;
  deleteUserData(transaction: Transaction, userId: string): Promise<void>;
};

/**
 * Operations that span features. Each is one transaction, in which every feature has a step.
 * Checkouts are cancelled after it, because that calls the payment provider.
 */
export class LifecycleService {
  /** Both operations use this order, so that they lock the features' tables in the same order. */
  private readonly features: FeatureLifecycle[];

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FeatureServices,
  ) {
    this.features = [
      services.requestLifecycleService,
      services.chatLifecycleService,
      services.bookingCancellationService,
      services.documentLifecycleService,
      services.listingWriteService,
    ];
  }

  async revokeMembership(user: AuthenticatedUser, membershipId: string): Promise<void> {
    const { membershipStatusService } = this.services;
    const { userId } = await this.dependencies.db.transaction().execute(async transaction => {
      const member = await membershipStatusService.revokeMembership(
        transaction,
        user,
        membershipId,
      );
      await this.endServices(transaction, [member]);
      return member;
    });
    await this.services.checkoutService.cancelFormerMemberCheckouts(userId);
  }

  /** Runs every feature's step for `memberships`, which were revoked or whose account was archived. */
  async endServices(transaction: Transaction, memberships: Membership[]): Promise<void> {
    // The notifications are first, so that none that a later step creates is deleted.
    for (const feature of [this.services.notificationService, ...this.features]) {
      for (const membership of memberships) {
        await feature.applyRevocation(transaction, membership);
      }
    }
  }

  /** Switching it off also deletes the user's billing notifications and cancels their checkout. */
  async setBillingAccess(
    user: AuthenticatedUser,
    membershipId: string,
    canViewBilling: boolean,
  ): Promise<void> {
    const { checkoutService, membershipStatusService, notificationService } = this.services;
    const { userId } = await this.dependencies.db.transaction().execute(async transaction => {
      const member = await membershipStatusService.setBillingAccess(
        transaction,
        user,
        membershipId,
        canViewBilling,
      );
      if (!canViewBilling) {
        await notificationService.applyRevocation(transaction, member);
      }
      return member;
    });
    await checkoutService.cancelFormerMemberCheckouts(userId);
  }

  /** The positions go first, because a revoked `accessToken` could not repeat a failed call. */
  async signOut(userId: string, accessToken: string): Promise<void> {
    await this.services.assigneeService.deleteUserPositions(userId);
    await this.services.sessionService.revokeToken(accessToken);
  }

  /** Payment records, signed documents and the name on them are retained. */
  async deleteAccount(userId: string): Promise<void> {
    const { membershipStatusService, notificationService, sessionService, userService } =
      this.services;
    await this.dependencies.db.transaction().execute(async transaction => {
      await userService.lockUser(transaction, userId);
      await membershipStatusService.deleteUserData(transaction, userId);
      for (const feature of this.features) {
        await feature.deleteUserData(transaction, userId);
      }
      await this.services.announcementLifecycleService.deleteUserData(transaction, userId);
      await notificationService.deleteUserData(transaction, userId);
      await sessionService.revokeUserTokens(transaction, userId);
      await userService.markDeleted(transaction, userId);
    });
    await this.services.checkoutService.cancelFormerMemberCheckouts(userId);
  }
}
