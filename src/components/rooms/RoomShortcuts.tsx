import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useOwnBookings } from '../../hooks/rooms/useBookings';
import { getBookingPhase } from '../../utils/rooms/bookings';
import { MenuCard } from '../common';

export function RoomShortcuts(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();
  const { data: bookings } = useOwnBookings('upcoming');
  const nextBooking = bookings?.find(booking => getBookingPhase(booking, nowMs) === 'upcoming');
  const subtitle = nextBooking
    ? t('bookings.next', {
        room: nextBooking.roomName,
        time: calendar.formatDateTime(nextBooking.start),
      })
    : t('bookings.hint');

  return (
    <MenuCard
      items={[
        {
          icon: Search,
          title: t('rooms.search.title'),
          subtitle: t('rooms.search.hint'),
          onPress: () => navigation.navigate('FindRoom'),
        },
        {
          icon: CalendarCheck,
          title: t('bookings.title'),
          subtitle,
          onPress: () => navigation.navigate('MyBookings'),
        },
      ]}
    />
  );
}
