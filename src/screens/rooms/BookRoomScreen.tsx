import { useTranslation } from 'react-i18next';
import { RecordFallback } from '../../components/common';
import { useRoom } from '../../hooks/rooms/useRooms';
import type { ScreenProps } from '../../navigation/types';
import { RoomDayGrid } from './RoomDayGrid';

export function BookRoomScreen({ navigation, route }: ScreenProps<'BookRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const roomQuery = useRoom(route.params.roomId);
  const room = roomQuery.data;

  if (!room) {
    return (
      <RecordFallback
        title={t('rooms.book')}
        query={roomQuery}
        notFoundMessage={t('rooms.notFound')}
      />
    );
  }
  return (
    <RoomDayGrid
      key={room.id}
      room={room}
      onBooked={booking => navigation.replace('BookingResult', { bookingId: booking.id })}
    />
  );
}
