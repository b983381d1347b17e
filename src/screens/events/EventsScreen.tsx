import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChipGroup,
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
} from '../../components/common';
import { MonthView } from '../../components/events/MonthView';
import { UpcomingEventList } from '../../components/events/UpcomingEventList';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useSelectedDate } from '../../hooks/common/useSelectedDate';
import { useReminderSync } from '../../hooks/events/useReminderSync';
import type { ScreenProps } from '../../types/navigation';
import { toEventSection } from '../../utils/events/eventSections';
import { getReadableSections, isStaff } from '../../utils/memberships/memberships';

type ViewName = 'month' | 'upcoming';

const VIEW_NAMES: ViewName[] = ['month', 'upcoming'];

/** The route's `section` is the initial filter. Staff can add events to the selected section. */
export function EventsScreen({
  navigation,
  route,
}: ScreenProps<'Events' | 'SectionEvents' | 'ManageEvents'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useSessionUser();
  const [viewName, setViewName] = useState<ViewName>('month');
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const [selectedSection, setSelectedSection] = useState(route.params?.section);
  useReminderSync();

  const openEvent = (eventId: string): void => navigation.navigate('EventDetail', { eventId });
  const sections = getReadableSections(user);
  // A revocation or a link can select a section that the user cannot read.
  const section = sections.find(candidate => candidate === selectedSection);
  const eventSection = section && toEventSection(section);
  const sectionFilter = sections.length > 1 && (
    <ChipGroup
      label={t('events.sectionFilter')}
      options={[
        { value: undefined, label: t('common.all') },
        ...sections.map(value => ({ value, label: t(`sections.${value}`) })),
      ]}
      value={section}
      onChange={setSelectedSection}
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('events.title')}
          subtitle={section ? t(`sections.${section}`) : t('events.subtitle')}
        >
          <SegmentedControl
            label={t('events.view')}
            options={VIEW_NAMES.map(value => ({ value, label: t(`events.views.${value}`) }))}
            value={viewName}
            onChange={setViewName}
          />
        </ScreenHeader>
      }
      footer={
        section &&
        isStaff(user, section) && (
          <Button
            icon={Plus}
            label={t('events.new')}
            onPress={() => navigation.navigate('NewEvent', { section, date: selectedDate })}
          />
        )
      }
      isScrollable={false}
    >
      {viewName === 'month' ? (
        <MonthView
          section={eventSection}
          header={sectionFilter}
          onOpenEvent={openEvent}
          selectedDate={selectedDate}
          onSelectDate={setSelectedDate}
        />
      ) : (
        <UpcomingEventList section={eventSection} header={sectionFilter} onOpenEvent={openEvent} />
      )}
    </ScreenLayout>
  );
}
