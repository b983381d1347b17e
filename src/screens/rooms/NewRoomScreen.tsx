import { useTranslation } from 'react-i18next';
import { ScreenHeader, UnavailableScreen } from '../../components/common';
import { RoomForm } from '../../components/rooms/RoomForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCreateRoom } from '../../hooks/rooms/useRoomMutations';
import type { ScreenProps } from '../../types/navigation';
import type { RoomFields } from '../../types/rooms';
import { isManager } from '../../utils/memberships/memberships';
import { closeScreen } from '../../utils/navigation';
import { showToast } from '../../utils/toasts';

export function NewRoomScreen({ navigation }: ScreenProps<'NewRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const createRoom = useCreateRoom();

  async function saveRoom(fields: RoomFields): Promise<void> {
    await createRoom.mutateAsync(fields);
    showToast(t('rooms.added'));
    closeScreen(navigation);
  }

  if (!isManager(user, 'office')) {
    return <UnavailableScreen title={t('rooms.new')} />;
  }
  return (
    <RoomForm
      header={<ScreenHeader title={t('rooms.new')} subtitle={t('rooms.title')} />}
      submitLabel={t('rooms.add')}
      onSubmit={saveRoom}
    />
  );
}
