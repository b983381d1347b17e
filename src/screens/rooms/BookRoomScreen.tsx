import { useTranslation } from 'react-i18next';
import { RecordFallback, UnavailableScreen } from '../../components/common';
import { RoomDayGrid } from '../../components/rooms/RoomDayGrid';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useRoom } from '../../hooks/rooms/useRooms';
import type { ScreenProps } from '../../types/navigation';
import { hasRole } from '../../utils/memberships/memberships';
import { replaceScreen } from '../../utils/navigation';
import { parseLinkedRange } from '../../utils/rooms/slotSelection';

export function BookRoomScreen({ navigation, route }: ScreenProps<'BookRoom'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const roomQuery = useRoom(route.params.roomId);
  const room = roomQuery.data;

  if (!hasRole(user, 'office', 'member')) {
    return <UnavailableScreen title={t('rooms.book')} />;
  }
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
      initialRange={parseLinkedRange(route.params)}
      onBooked={booking => replaceScreen(navigation, 'BookingResult', { bookingId: booking.id })}
    />
  );
}
