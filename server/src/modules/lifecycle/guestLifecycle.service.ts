import type { Transaction } from '../../database/connection.js';
import type { Session, VerifyCodeBody } from '../auth/auth.schemas.js';
import type { FileServices } from '../files/files.module.js';
import type { FeatureServices, LifecycleService } from './lifecycle.service.js';

export type GuestFeatureServices = FeatureServices & FileServices;

/** Ends a guest, either by a merge into a user or by deletion. */
export class GuestLifecycleService {
  constructor(
    private readonly services: GuestFeatureServices,
    private readonly lifecycleService: LifecycleService,
  ) {}

  /** Redeems a one-time code, and merges the guest with `body.guestToken` in the same transaction. */
  signIn(body: VerifyCodeBody): Promise<Session> {
    return this.services.signInService.verifyCode(body, this);
  }

  /**
   * Moves the records of the guest with `guestToken` to `userId`, and deletes that guest. Any other
   * token is ignored, so that an expired one cannot prevent a sign-in.
   */
  async mergeGuest(transaction: Transaction, guestToken: string, userId: string): Promise<void> {
    const {
      chatLifecycleService,
      fileService,
      notificationService,
      requestLifecycleService,
      sessionService,
      userService,
    } = this.services;
    const guestId = await sessionService.consumeGuestToken(transaction, guestToken);
    if (!guestId) {
      return;
    }

    // A concurrent write by the guest either commits first and is moved, or returns 401.
    await userService.lockUser(transaction, guestId);
    await requestLifecycleService.transferUserData(transaction, guestId, userId);
    await chatLifecycleService.transferUserData(transaction, guestId, userId);
    await fileService.transferUserData(transaction, guestId, userId);
    await notificationService.deleteUserData(transaction, guestId);
    await userService.markDeleted(transaction, guestId);
  }

  /** Deletes the guests whose token has expired, except those whose report staff still work on. */
  async deleteUnusedGuests(): Promise<void> {
    for (const guestId of await this.services.sessionService.listGuestIdsWithoutToken()) {
      if (!(await this.hasOpenReport(guestId))) {
        await this.lifecycleService.deleteAccount(guestId);
      }
    }
  }

  private async hasOpenReport(guestId: string): Promise<boolean> {
    const guest = {
      id: guestId,
      isAdmin: false,
      isGuest: true,
      memberships: [],
      payerMemberships: [],
    };
    const query = { status: 'open', limit: 1 } as const;
    const { items } = await this.services.requestListService.listOwnRequests(guest, query);
    return items.length > 0;
  }
}
