import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { CalendarEvent, EventSection } from '../../types/events';
import { getEmptyTitle } from '../../utils/events/eventSections';
import { Card, IconTile, ListRow, Overline } from '../common';
import { EventCard } from './EventCard';

type DayAgendaProps = {
  date: string;
  /** The filter that `eventsByDate` has passed. */
  section: EventSection | undefined;
  eventsByDate: Map<string, CalendarEvent[]>;
  onOpenEvent: (eventId: string) => void;
};

/** The events of `date`. A date without events is followed by the month's next date that has some. */
export function DayAgenda({
  date,
  section,
  eventsByDate,
  onOpenEvent,
}: DayAgendaProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [eventDate, events] = [...eventsByDate].find(([key]) => key >= date) ?? [];
  const isMonthEmpty = eventsByDate.size === 0;

  return (
    <>
      {eventDate !== date && (
        <Card>
          <ListRow
            leading={<IconTile icon={CalendarDays} tone="neutral" />}
            title={getEmptyTitle(isMonthEmpty ? 'emptyMonth' : 'emptyDay', section)}
            subtitle={t(isMonthEmpty ? 'events.emptyMonthMessage' : 'events.emptyDayMessage')}
          />
        </Card>
      )}
      {eventDate !== undefined && eventDate !== date && (
        <Overline>{t('events.nextDay', { day: calendar.formatDay(eventDate) })}</Overline>
      )}
      {events?.map(event => (
        <EventCard
          key={event.id}
          event={event}
          date={eventDate}
          onPress={() => onOpenEvent(event.id)}
        />
      ))}
    </>
  );
}
