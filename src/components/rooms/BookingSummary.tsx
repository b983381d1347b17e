import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { Booking, BookingPhase } from '../../types/rooms';
import { joinDetails } from '../../utils/text';
import { formatDuration, formatTimeRange, getDurationMinutes } from '../../utils/timeRanges';
import { AppText, Card, DetailRow, StatusCard } from '../common';
import { CalendarFileButton } from '../files/CalendarFileButton';
import { BookingSeriesCard } from './BookingSeriesCard';
import { BOOKING_APPEARANCE } from './bookingAppearance';

type BookingSummaryProps = { booking: Booking; phase: BookingPhase };

export function BookingSummary({ booking, phase }: BookingSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { icon, tone } = BOOKING_APPEARANCE[phase];

  return (
    <>
      <StatusCard icon={icon} tone={tone}>
        <AppText role="heading" variant="heading" color={tone} align="center">
          {t(`bookings.headlines.${phase}`)}
        </AppText>
        <AppText
          variant="display"
          color={phase === 'cancelled' ? 'mutedText' : 'text'}
          align="center"
        >
          {formatTimeRange(booking, calendar)}
        </AppText>
        <AppText color="mutedText" align="center">
          {joinDetails(booking.roomName, calendar.formatDay(booking.start))}
        </AppText>
        {booking.cancellationReason && (
          <AppText align="center">
            {t(`bookings.cancellationReasons.${booking.cancellationReason}`, {
              name: booking.userName,
            })}
          </AppText>
        )}
      </StatusCard>
      {booking.seriesId ? <BookingSeriesCard booking={booking} /> : null}
      {phase === 'upcoming' && (
        <CalendarFileButton resource="bookings" recordId={booking.id} baseName={booking.roomName} />
      )}
      <Card title={t('bookings.summary')}>
        <DetailRow label={t('bookings.fields.room')} value={booking.roomName} />
        <DetailRow
          label={t('bookings.fields.capacity')}
          value={t('rooms.seats', { count: booking.roomCapacity })}
        />
        <DetailRow label={t('bookings.fields.date')} value={calendar.formatDate(booking.start)} />
        <DetailRow
          label={t('bookings.fields.duration')}
          value={formatDuration(getDurationMinutes(booking))}
        />
        <DetailRow label={t('bookings.fields.owner')} value={booking.userName} />
        <DetailRow label={t('bookings.fields.company')} value={booking.companyName} />
      </Card>
      {phase === 'upcoming' && (
        <AppText variant="caption" color="mutedText" align="center">
          {t('bookings.cancellationRule')}
        </AppText>
      )}
    </>
  );
}
