import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Room } from '../../types/rooms';
import { IconButton } from '../common';
import { RemoveRoomDialog } from './RemoveRoomDialog';

type RoomManagerActionsProps = { room: Room };

export function RoomManagerActions({ room }: RoomManagerActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('rooms.edit')}
        onPress={() => navigation.navigate('EditRoom', { roomId: room.id })}
      />
      <IconButton icon={Trash2} label={t('rooms.remove')} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <RemoveRoomDialog room={room} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
