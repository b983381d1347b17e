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
import { countConflictingBookings, useRoomEditor } from '../../hooks/rooms/useRoomMutations';
import type { ScreenProps } from '../../types/navigation';
import type { RoomFields } from '../../types/rooms';
import { isManager } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function EditRoomScreen({ navigation, route }: ScreenProps<'EditRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { confirmation, requestConfirmation } = useConfirmation<number>();
  const {
    query: roomQuery,
    remoteChanges,
    saveRecord,
  } = useRoomEditor(route.params.roomId, requestConfirmation);
  const room = roomQuery.data;

  async function saveRoom(fields: RoomFields): Promise<void> {
    try {
      await saveRecord(fields);
      showToast(t('rooms.saved'));
      closeScreen(navigation);
    } catch (error) {
      // The manager has seen a booking conflict in the dialog, and chosen to keep editing.
      if (countConflictingBookings(error) === 0) {
        throw error;
      }
    }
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
        remoteChanges={remoteChanges}
        onSubmit={saveRoom}
      />
      {confirmation && (
        <ConfirmDialog
          isVisible
          title={t('rooms.hoursDialog.title', { count: confirmation.subject })}
          message={t('rooms.hoursDialog.message', { count: confirmation.subject })}
          confirmLabel={t('rooms.hoursDialog.confirm', { count: confirmation.subject })}
          dismissLabel={t('common.discardDialog.dismiss')}
          onConfirm={() => confirmation.resolve(true)}
          onDismiss={() => confirmation.resolve(false)}
        />
      )}
    </>
  );
}
