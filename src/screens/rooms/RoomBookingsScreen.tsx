import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  PagedList,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
} from '../../components/common';
import { BookingCard } from '../../components/rooms/BookingCard';
import { DayPicker } from '../../components/rooms/DayPicker';
import { RoomCard } from '../../components/rooms/RoomCard';
import { RoomManagerActions } from '../../components/rooms/RoomManagerActions';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useSelectedDate } from '../../hooks/common/useSelectedDate';
import { useRoomBookings } from '../../hooks/rooms/useBookings';
import { useRoom } from '../../hooks/rooms/useRooms';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { formatTimeRange } from '../../utils/timeRanges';

export function RoomBookingsScreen({
  navigation,
  route,
}: ScreenProps<'RoomBookings'>): React.JSX.Element {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const calendar = useCalendar();
  const canEdit = isManager(useCurrentUser(), 'office');
  const [date, setDate] = useSelectedDate();
  const roomQuery = useRoom(roomId);
  const bookingsQuery = useRoomBookings(roomId, date);
  const room = roomQuery.data;

  if (!room) {
    return (
      <RecordFallback
        title={t('rooms.schedule.title')}
        query={roomQuery}
        notFoundMessage={t('rooms.notFound')}
      />
    );
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('rooms.schedule.title')}
          subtitle={room.name}
          action={canEdit && <RoomManagerActions room={room} />}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={bookingsQuery}
        header={
          <>
            <RoomCard room={room} />
            <DayPicker date={date} onChange={setDate} />
          </>
        }
        renderItem={booking => (
          <BookingCard
            booking={booking}
            leading={<Avatar name={booking.userName ?? ''} />}
            title={formatTimeRange(booking, calendar)}
            subtitle={joinDetails(booking.userName, booking.companyName)}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            tone="office"
            title={t('rooms.schedule.emptyTitle')}
            message={t('rooms.schedule.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
