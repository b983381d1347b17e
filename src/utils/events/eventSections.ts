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

/** The title names `section` when it filters the events, because other sections may have some. */
export function getEmptyTitle(
  scope: 'empty' | 'emptyDay' | 'emptyMonth',
  section: EventSection | undefined,
): string {
  return section
    ? t(`events.${scope}SectionTitle`, { section: t(`sections.${getOwnerSection(section)}`) })
    : t(`events.${scope}Title`);
}
