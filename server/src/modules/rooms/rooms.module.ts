import type { ApiModule } from '../../apiModule.js';
import type { Dependencies } from '../../dependencies.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { BookingCancellationService } from './bookingCancellation.service.js';
import { bookingOperations } from './bookings.openapi.js';
import { createBookingsRouter } from './bookings.routes.js';
import { BookingService } from './bookings.service.js';
import { roomOperations } from './rooms.openapi.js';
import { createRoomsRouter } from './rooms.routes.js';
import { RoomService } from './rooms.service.js';

export type RoomServices = {
  bookingCancellationService: BookingCancellationService;
  bookingService: BookingService;
  roomService: RoomService;
};

export function createRoomServices(
  dependencies: Dependencies,
  services: MembershipServices & NotificationServices & UserServices,
): RoomServices {
  const bookingCancellationService = new BookingCancellationService(dependencies, services);
  return {
    bookingCancellationService,
    bookingService: new BookingService(dependencies, services, bookingCancellationService),
    roomService: new RoomService(dependencies, services, bookingCancellationService),
  };
}

export const roomsModule: ApiModule = {
  routerFactories: [createRoomsRouter, createBookingsRouter],
  operations: [...roomOperations, ...bookingOperations],
};
