import { t } from 'i18next';
import type { Section } from '../../types/api';
import type { EventSection } from '../../types/events';

/** Public events have the section "all". The app shows them as the city's, whose staff write them. */
export function toEventSection(section: Section): EventSection {
  return section === 'city' ? 'all' : section;
}

export function getOwnerSection(eventSection: EventSection): Section {
  return eventSection === 'all' ? 'city' : eventSection;
}

export function describeAudience(section: EventSection): string {
  return section === 'all'
    ? t('events.publicAudience')
    : t('events.sectionAudience', { section: t(`sections.${section}`) });
}
