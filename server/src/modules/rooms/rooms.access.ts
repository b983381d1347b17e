import {
  hasRole,
  isStaff,
  type ActiveMembership,
  type AuthenticatedUser,
} from '../../common/access.js';
import { ForbiddenError, NotFoundError } from '../../common/errors.js';
import type { Booking } from './bookings.schemas.js';

/** Every room or booking write changes a grid that all of the section's tenants and staff can read. */
export const ROOMS_CHANGE = { audience: 'section:office', topic: 'rooms' } as const;

function isOfficeTenant(user: AuthenticatedUser): boolean {
  return hasRole(user, 'office', 'member');
}

export function assertRoomsVisible(user: AuthenticatedUser): void {
  if (!isOfficeTenant(user) && !isStaff(user, 'office')) {
    throw new NotFoundError('Section', 'office');
  }
}

export function canReadBooking(user: AuthenticatedUser, booking: Booking): boolean {
  return isStaff(user, 'office') || (isOfficeTenant(user) && booking.userId === user.id);
}

/** Returns the membership that a new booking belongs to. */
export function getTenantMembership(
  userId: string,
  memberships: ActiveMembership[],
): ActiveMembership {
  const membership = memberships.find(
    ({ section, role }) => section === 'office' && role === 'member',
  );
  if (!membership) {
    throw new ForbiddenError(`User ${userId} does not have role "member" in section "office"`);
  }
  return membership;
}
