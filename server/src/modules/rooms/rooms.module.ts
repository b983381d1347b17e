import type { Dependencies } from '../../dependencies.js';
import type { Middleware } from '../../middleware/index.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { UserServices } from '../users/users.module.js';
import { createAvailabilityRouter } from './availability.routes.js';
import { RoomAvailabilityService } from './availability.service.js';
import { BookingCancellationService } from './bookingCancellation.service.js';
import { BookingCreationService } from './bookingCreation.service.js';
import { createBookingsRouter } from './bookings.routes.js';
import { BookingService } from './bookings.service.js';
import { createRoomsRouter } from './rooms.routes.js';
import { RoomService } from './rooms.service.js';

export function createRoomsModule(
  dependencies: Dependencies,
  middleware: Middleware,
  services: MembershipServices & NotificationServices & UserServices,
) {
  const bookingCancellationService = new BookingCancellationService(dependencies, services);
  const bookingService = new BookingService(dependencies, bookingCancellationService);
  const bookingCreationService = new BookingCreationService(dependencies, services);
  const roomService = new RoomService(dependencies, services, bookingCancellationService);
  return {
    services: { bookingCancellationService },
    routers: [
      createAvailabilityRouter(middleware, new RoomAvailabilityService(dependencies)),
      createRoomsRouter(middleware, roomService),
      createBookingsRouter(middleware, bookingService, bookingCreationService),
    ],
  };
}

export type RoomServices = ReturnType<typeof createRoomsModule>['services'];
