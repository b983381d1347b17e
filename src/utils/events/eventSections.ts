import { t } from 'i18next';
import { SECTIONS } from '../../config/sections';
import type { Section, User } from '../../types/api';
import type { EventSection } from '../../types/events';
import { getActiveMemberships, isStaff } from '../memberships/memberships';

/** Public events have the section "all". The app shows them as the city's, whose staff write them. */
export function toEventSection(section: Section): EventSection {
  return section === 'city' ? 'all' : section;
}

export function getOwnerSection(eventSection: EventSection): Section {
  return eventSection === 'all' ? 'city' : eventSection;
}

/** Lists the sections whose events `user` can read. `user` is null for a guest. */
export function getCalendarSections(user: User | null): Section[] {
  const memberships = user ? getActiveMemberships(user) : [];
  return SECTIONS.filter(
    section =>
      section === 'city' ||
      canEditEvents(user, section) ||
      memberships.some(membership => membership.section === section),
  );
}

export function canEditEvents(user: User | null, section: Section): boolean {
  return user !== null && isStaff(user, section);
}

export function describeAudience(section: EventSection): string {
  return section === 'all'
    ? t('events.publicAudience')
    : t('events.sectionAudience', { section: t(`sections.${section}`) });
}
