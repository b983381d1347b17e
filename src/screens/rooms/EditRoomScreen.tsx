import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  ScreenFallback,
  ScreenHeader,
  UnavailableScreen,
} from '../../components/common';
import { RoomForm } from '../../components/rooms/RoomForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { useUpdateRoom } from '../../hooks/rooms/useRoomMutations';
import { useEditedRoom } from '../../hooks/rooms/useRooms';
import type { ScreenProps } from '../../navigation/types';
import type { RoomFields } from '../../types/rooms';
import { isManager } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditRoomScreen({ navigation, route }: ScreenProps<'EditRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const roomQuery = useEditedRoom(route.params.roomId);
  const updateRoom = useUpdateRoom(route.params.roomId);
  const { question, requestConfirmation } = useConfirmation<number>();
  const room = roomQuery.data;

  async function saveRoom(fields: RoomFields): Promise<void> {
    const { conflictCount } = await updateRoom.mutateAsync({ fields });
    if (conflictCount > 0) {
      if (!(await requestConfirmation(conflictCount))) {
        return;
      }
      await updateRoom.mutateAsync({ fields, onConflict: 'cancel_bookings' });
    }
    showToast(t('rooms.saved'));
    closeScreen(navigation);
  }

  if (!isManager(user, 'office')) {
    return <UnavailableScreen title={t('rooms.edit')} />;
  }
  if (!room) {
    return <ScreenFallback title={t('rooms.edit')} query={roomQuery} />;
  }
  return (
    <>
      <RoomForm
        header={<ScreenHeader title={t('rooms.edit')} subtitle={room.name} />}
        submitLabel={t('common.save')}
        room={room}
        onSubmit={saveRoom}
      />
      {question && (
        <ConfirmDialog
          isVisible
          title={t('rooms.hoursDialog.title', { count: question.subject })}
          message={t('rooms.hoursDialog.message', { count: question.subject })}
          confirmLabel={t('rooms.hoursDialog.confirm', { count: question.subject })}
          dismissLabel={t('common.discardDialog.dismiss')}
          onConfirm={() => question.answer(true)}
          onDismiss={() => question.answer(false)}
        />
      )}
    </>
  );
}
