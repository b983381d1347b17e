import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import { composeCancellationNotifications } from './bookingMessages.js';
import { deleteUserSeries } from './bookingSeries.repository.js';
import {
  deleteUserBookings,
  lockFutureBookings,
  markBookingsCancelled,
} from './bookings.repository.js';
import type { Booking, CancellationReason } from './bookings.schemas.js';
import { ROOMS_CHANGE } from './rooms.access.js';

/** Cancels bookings inside the caller's transaction. The caller checks access. */
export class BookingCancellationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: NotificationServices,
  ) {}

  /** `bookings` must be active and locked. */
  async cancelBookings(
    transaction: Transaction,
    bookings: Booking[],
    reason: CancellationReason,
  ): Promise<void> {
    if (bookings.length === 0) {
      return;
    }
    await markBookingsCancelled(
      transaction,
      bookings.map(booking => booking.id),
      reason,
    );
    await this.services.pushService.broadcastChange(transaction, ROOMS_CHANGE);
    await this.services.notificationService.createNotifications(
      transaction,
      composeCancellationNotifications(bookings, reason, this.dependencies.config.TIME_ZONE),
    );
  }

  /** One step of a revocation: cancels the future bookings made under `membership`. */
  async applyRevocation(
    transaction: Transaction,
    membership: { id: string; userId: string },
  ): Promise<void> {
    const key = { userId: membership.userId, membershipId: membership.id };
    const bookings = await lockFutureBookings(transaction, key, this.dependencies.clock.now());
    await this.cancelBookings(transaction, bookings, 'membership_revoked');
  }

  /** One step of an account deletion: frees the user's future slots and erases the history. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    // DELETE locks rows in no defined order, and could deadlock with the removal of a room.
    await lockFutureBookings(transaction, { userId }, this.dependencies.clock.now());
    const deletedCount = await deleteUserBookings(transaction, userId);
    await deleteUserSeries(transaction, userId);
    if (deletedCount > 0) {
      await this.services.pushService.broadcastChange(transaction, ROOMS_CHANGE);
    }
  }
}
