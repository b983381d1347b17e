import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useBookingSeries } from '../../hooks/rooms/useBookings';
import type { Booking, BookingSeries } from '../../types/rooms';
import { formatDateList } from '../../utils/rooms/bookings';
import { Card, DetailRow, QueryFallback } from '../common';

const CARD_BLOCK_HEIGHTS = [112];

type BookingSeriesCardProps = { booking: Booking };

export function BookingSeriesCard({ booking }: BookingSeriesCardProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isOnline = useIsOnline();
  const seriesQuery = useBookingSeries(booking.id);

  if (!seriesQuery.data) {
    return isOnline ? (
      <QueryFallback query={seriesQuery} blockHeights={CARD_BLOCK_HEIGHTS} />
    ) : null;
  }

  const { weeks } = seriesQuery.data;
  const lastDate = listDates('active').at(-1);

  function listDates(status: BookingSeries['weeks'][number]['status']): string[] {
    return weeks.filter(week => week.status === status).map(week => week.date);
  }

  return (
    <Card title={t('bookings.series.title')}>
      <DetailRow
        label={t('bookings.series.active')}
        value={t('bookings.series.share', {
          count: listDates('active').length,
          weekCount: weeks.length,
        })}
      />
      <DetailRow
        label={t('bookings.series.lastDate')}
        value={lastDate ? calendar.formatDay(lastDate) : null}
      />
      <DetailRow
        label={t('bookings.series.skipped')}
        value={formatDateList(listDates('skipped'), calendar) || null}
        valueColor="warning"
      />
      <DetailRow
        label={t('bookings.series.cancelled')}
        value={formatDateList(listDates('cancelled'), calendar) || null}
      />
    </Card>
  );
}
