import { useTranslation } from 'react-i18next';
import { ScreenFallback, UnavailableScreen } from '../../components/common';
import { EventForm } from '../../components/events/EventForm';
import { useSessionUser } from '../../hooks/auth/useSessionUser';
import { useEventEditor } from '../../hooks/events/useEventMutations';
import type { ScreenProps } from '../../types/navigation';
import { getOwnerSection } from '../../utils/events/eventSections';
import { isStaff } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditEventScreen({
  navigation,
  route,
}: ScreenProps<'EditEvent'>): React.JSX.Element {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const user = useSessionUser();
  const { query: eventQuery, remoteChanges, saveRecord } = useEventEditor(eventId);
  const event = eventQuery.data;

  if (!event) {
    return <ScreenFallback title={t('events.edit')} query={eventQuery} />;
  }
  if (!isStaff(user, getOwnerSection(event.section))) {
    return <UnavailableScreen title={t('events.edit')} />;
  }
  return (
    <EventForm
      screenTitle={t('events.edit')}
      submitLabel={t('common.save')}
      section={event.section}
      fields={event}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        showToast(t('events.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
