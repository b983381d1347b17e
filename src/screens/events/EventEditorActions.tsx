import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common';
import { RemoveButton } from '../../components/common/RemoveButton';
import { useDeleteEvent } from '../../hooks/events/useEventMutations';
import { showToast } from '../../utils/toasts';

type EventEditorActionsProps = { eventId: string };

export function EventEditorActions({ eventId }: EventEditorActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent(eventId);

  async function removeEvent(): Promise<void> {
    await deleteEvent.mutateAsync();
    showToast(t('events.removed'));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('events.edit')}
        onPress={() => navigation.navigate('EditEvent', { eventId })}
      />
      <RemoveButton
        label={t('events.remove')}
        dialog={{
          title: t('events.removeDialog.title'),
          message: t('events.removeDialog.message'),
          confirmLabel: t('events.removeDialog.confirm'),
        }}
        onRemove={removeEvent}
      />
    </>
  );
}
