import { useTranslation } from 'react-i18next';
import {
  BodyText,
  Card,
  RecordActions,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { EventDetailGrid } from '../../components/events/EventDetailGrid';
import { EventHero } from '../../components/events/EventHero';
import { ReminderActions } from '../../components/events/ReminderActions';
import { CalendarFileButton } from '../../components/files/CalendarFileButton';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useDeleteEvent } from '../../hooks/events/useEventMutations';
import { useEvent, useRefreshEvents } from '../../hooks/events/useEvents';
import { useReminderSync } from '../../hooks/events/useReminderSync';
import type { ScreenProps } from '../../types/navigation';
import { getEventStatus } from '../../utils/events/events';
import { getOwnerSection } from '../../utils/events/eventSections';
import { isStaff } from '../../utils/memberships/memberships';

export function EventDetailScreen({
  route,
  navigation,
}: ScreenProps<'EventDetail'>): React.JSX.Element {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const user = useSessionUser();
  const eventQuery = useEvent(eventId);
  const deleteEvent = useDeleteEvent(eventId);
  const refreshEvents = useRefreshEvents();
  useReminderSync();
  // Rerenders the screen, so that the event starts and ends while it is open.
  useCurrentTime();

  if (!eventQuery.data) {
    return (
      <RecordFallback
        title={t('events.event')}
        query={eventQuery}
        notFoundMessage={t('events.notFound')}
      />
    );
  }

  const event = eventQuery.data;
  const section = getOwnerSection(event.section);
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('events.event')}
          subtitle={t(`sections.${section}`)}
          action={
            isStaff(user, section) && (
              <RecordActions
                resource="events"
                onEdit={() => navigation.navigate('EditEvent', { eventId })}
                onRemove={deleteEvent.mutateAsync}
              />
            )
          }
        />
      }
      footer={getEventStatus(event) === 'upcoming' && <ReminderActions event={event} />}
      onRefresh={refreshEvents}
    >
      <StaleDataBanner query={eventQuery} />
      <EventHero event={event} />
      <EventDetailGrid event={event} />
      {event.description !== null && (
        <Card title={t('events.about')}>
          <BodyText text={event.description} />
        </Card>
      )}
      {getEventStatus(event) !== 'ended' && (
        <CalendarFileButton resource="events" recordId={event.id} baseName={event.title} />
      )}
    </ScreenLayout>
  );
}
