import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
  UnavailableScreen,
} from '../../components/common';
import { DateTile } from '../../components/events/DateTile';
import { BookingCard } from '../../components/rooms/BookingCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useOwnBookings } from '../../hooks/rooms/useBookings';
import type { ScreenProps } from '../../types/navigation';
import type { BookingFilter } from '../../types/rooms';
import { hasRole } from '../../utils/memberships/memberships';
import { joinDetails } from '../../utils/text';
import { formatTimeRange } from '../../utils/timeRanges';

const FILTERS: BookingFilter[] = ['upcoming', 'past', 'cancelled'];

export function MyBookingsScreen({ navigation }: ScreenProps<'MyBookings'>): React.JSX.Element {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const calendar = useCalendar();
  const [filter, setFilter] = useState<BookingFilter>('upcoming');
  const bookingsQuery = useOwnBookings(filter);

  if (!hasRole(user, 'office', 'member')) {
    return <UnavailableScreen title={t('bookings.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('bookings.title')} subtitle={t('rooms.title')}>
          <SegmentedControl
            label={t('bookings.title')}
            options={FILTERS.map(value => ({ value, label: t(`bookings.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </ScreenHeader>
      }
      footer={
        <Button icon={Plus} label={t('rooms.book')} onPress={() => navigation.popTo('Rooms')} />
      }
      isScrollable={false}
    >
      <PagedList
        key={filter}
        query={bookingsQuery}
        getGroupTitle={booking => calendar.formatMonthName(booking.start)}
        renderItem={booking => (
          <BookingCard
            booking={booking}
            leading={
              <DateTile date={booking.start} tone={filter === 'upcoming' ? 'office' : 'neutral'} />
            }
            title={booking.roomName}
            subtitle={joinDetails(
              `${calendar.formatWeekday(booking.start)} ${formatTimeRange(booking, calendar)}`,
              booking.seriesId && t('bookings.series.weekly'),
            )}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            tone="office"
            title={t(`bookings.empty.${filter}.title`)}
            message={t(`bookings.empty.${filter}.message`)}
          />
        }
      />
    </ScreenLayout>
  );
}
