import { assertStaff, hasSectionAccess, type AuthenticatedUser } from '../../common/access.js';
import type { PushAudience } from '../notifications/pushAudiences.js';
import { eventSectionSchema, type EventSection } from './events.schemas.js';

/** `user` is null for a caller without a token. */
export function listReadableSections(user: AuthenticatedUser | null): EventSection[] {
  return eventSectionSchema.options.filter(
    section => section === 'all' || hasSectionAccess(user, section),
  );
}

export function getAudience(section: EventSection): PushAudience {
  return section === 'all' ? 'everyone' : `section:${section}`;
}

/** Public events belong to the staff of section "city". */
export function assertEventEditor(user: AuthenticatedUser, section: EventSection): void {
  assertStaff(user, section === 'all' ? 'city' : section);
}
