import { useTranslation } from 'react-i18next';
import { useRoom } from '../../hooks/rooms/useRooms';
import type { ScreenProps } from '../../navigation/types';
import { RoomDayGrid } from './RoomDayGrid';
import { RoomFallback } from './RoomFallback';

export function BookRoomScreen({ navigation, route }: ScreenProps<'BookRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const roomQuery = useRoom(route.params.roomId);
  const room = roomQuery.data;

  if (!room) {
    return <RoomFallback title={t('rooms.book')} query={roomQuery} />;
  }
  return (
    <RoomDayGrid
      key={room.id}
      room={room}
      onBooked={booking => navigation.replace('BookingResult', { bookingId: booking.id })}
    />
  );
}
