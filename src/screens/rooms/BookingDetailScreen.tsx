import { useTranslation } from 'react-i18next';
import {
  Button,
  RecordFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { BookingSummary } from '../../components/rooms/BookingSummary';
import { CancelBookingButton } from '../../components/rooms/CancelBookingButton';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useBooking } from '../../hooks/rooms/useBookings';
import type { ScreenProps } from '../../types/navigation';
import { getBookingPhase } from '../../utils/rooms/bookings';

/** As route BookingResult, it ends the booking flow with a Done button. */
export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail' | 'BookingResult'>): React.JSX.Element {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const bookingQuery = useBooking(route.params.bookingId);
  const booking = bookingQuery.data;

  if (!booking) {
    return (
      <RecordFallback
        title={t('bookings.booking')}
        query={bookingQuery}
        notFoundMessage={t('bookings.notFound')}
      />
    );
  }

  const phase = getBookingPhase(booking, nowMs);
  const isResult = route.name === 'BookingResult';
  const canCancel = phase === 'upcoming';
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('bookings.booking')} subtitle={t('rooms.title')} />}
      footer={
        (isResult || canCancel) && (
          <>
            {isResult && <Button label={t('bookings.done')} onPress={navigation.goBack} />}
            {canCancel && (
              <CancelBookingButton booking={booking} variant={isResult ? 'text' : 'secondary'} />
            )}
          </>
        )
      }
      onRefresh={bookingQuery.refetch}
    >
      <StaleDataBanner query={bookingQuery} />
      <BookingSummary booking={booking} phase={phase} />
    </ScreenLayout>
  );
}
