import type { AuthenticatedUser } from '../../common/access.js';
import type { Dependencies } from '../../dependencies.js';
import type { AuthServices } from '../auth/auth.module.js';
import type { ChatServices } from '../chats/chats.module.js';
import type { DocumentServices } from '../documents/documents.module.js';
import type { ListingServices } from '../listings/listings.module.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { RequestServices } from '../requests/requests.module.js';
import type { RoomServices } from '../rooms/rooms.module.js';
import type { UserServices } from '../users/users.module.js';

export type FeatureServices = AuthServices &
  ChatServices &
  DocumentServices &
  ListingServices &
  MembershipServices &
  NotificationServices &
  RequestServices &
  RoomServices &
  UserServices;

/** Operations that span features. Each is one transaction, in which every feature has a step. */
export class LifecycleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FeatureServices,
  ) {}

  revokeMembership(user: AuthenticatedUser, membershipId: string): Promise<void> {
    const {
      bookingCancellationService,
      chatLifecycleService,
      documentService,
      listingWriteService,
      membershipStatusService,
      pushService,
      requestLifecycleService,
    } = this.services;
    return this.dependencies.db.transaction().execute(async transaction => {
      const member = await membershipStatusService.revokeMembership(
        transaction,
        user,
        membershipId,
      );
      await requestLifecycleService.applyRevocation(transaction, member);
      await chatLifecycleService.applyRevocation(transaction, member);
      await bookingCancellationService.applyRevocation(transaction, member);
      await documentService.applyRevocation(transaction, member);
      await listingWriteService.applyRevocation(transaction, member);
      for (const topic of [
        'invoices',
        'requests',
        'threads',
        'news',
        'events',
        'rooms',
        'contracts',
      ]) {
        await pushService.publishChange(transaction, { userIds: [member.userId], topic });
      }
    });
  }

  /** Payment records, signed documents and the name on them are retained. */
  deleteAccount(userId: string): Promise<void> {
    const {
      bookingCancellationService,
      chatLifecycleService,
      documentService,
      listingWriteService,
      membershipStatusService,
      notificationService,
      requestLifecycleService,
      sessionService,
      userService,
    } = this.services;
    return this.dependencies.db.transaction().execute(async transaction => {
      await userService.lockUser(transaction, userId);
      await membershipStatusService.deleteUserData(transaction, userId);
      await requestLifecycleService.deleteUserData(transaction, userId);
      await chatLifecycleService.deleteUserData(transaction, userId);
      await bookingCancellationService.deleteUserData(transaction, userId);
      await documentService.deleteUserData(transaction, userId);
      await listingWriteService.deleteUserData(transaction, userId);
      await notificationService.deleteUserData(transaction, userId);
      await sessionService.revokeUserTokens(transaction, userId);
      await userService.markDeleted(transaction, userId);
    });
  }
}
