import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRefreshEvents, useUpcomingEvents } from '../../hooks/events/useEvents';
import type { EventSection } from '../../types/events';
import { getUpcomingGroupTitle } from '../../utils/events/events';
import { getEmptyTitle } from '../../utils/events/eventSections';
import { EmptyState, PagedList } from '../common';
import { EventCard } from './EventCard';

type UpcomingEventListProps = {
  section: EventSection | undefined;
  header: ReactNode;
  onOpenEvent: (eventId: string) => void;
};

export function UpcomingEventList({
  section,
  header,
  onOpenEvent,
}: UpcomingEventListProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const eventsQuery = useUpcomingEvents(section);
  const refreshEvents = useRefreshEvents();

  return (
    <PagedList
      query={eventsQuery}
      header={header}
      getGroupTitle={event => getUpcomingGroupTitle(event, calendar)}
      renderItem={event => <EventCard event={event} onPress={() => onOpenEvent(event.id)} />}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title={getEmptyTitle('empty', section)}
          message={t('events.emptyMessage')}
        />
      }
      onRefresh={refreshEvents}
    />
  );
}
