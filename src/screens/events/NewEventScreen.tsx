import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { EventForm } from '../../components/events/EventForm';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCreateEvent } from '../../hooks/events/useEventMutations';
import type { ScreenProps } from '../../types/navigation';
import { getDefaultPeriod } from '../../utils/events/events';
import { toEventSection } from '../../utils/events/eventSections';
import { isStaff } from '../../utils/memberships/memberships';
import { replaceScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewEventScreen({ navigation, route }: ScreenProps<'NewEvent'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section, date } = route.params;
  const calendar = useCalendar();
  const user = useSessionUser();
  const createEvent = useCreateEvent(toEventSection(section));
  // The form follows `fields`, so the default must not move on with the clock.
  const [defaultPeriod] = useState(() => getDefaultPeriod(date, calendar));

  if (!isStaff(user, section)) {
    return <UnavailableScreen title={t('events.new')} />;
  }
  return (
    <EventForm
      screenTitle={t('events.new')}
      submitLabel={t('events.publish')}
      section={toEventSection(section)}
      fields={{ title: '', place: '', description: null, ...defaultPeriod }}
      onSubmit={async fields => {
        const event = await createEvent.mutateAsync(fields);
        showToast(t('events.published'));
        replaceScreen(navigation, 'EventDetail', { eventId: event.id });
      }}
    />
  );
}
