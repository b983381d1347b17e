import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import type { Booking } from '../../types/rooms';
import { getBookingPhase } from '../../utils/rooms/bookings';
import { Badge, Card, ListRow } from '../common';
import { BOOKING_APPEARANCE } from './bookingAppearance';

type BookingCardProps = {
  booking: Booking;
  leading: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
};

export function BookingCard({
  booking,
  onPress,
  ...rowProps
}: BookingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const phase = getBookingPhase(booking, useCurrentTime());
  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        {...rowProps}
        trailing={
          <Badge label={t(`bookings.phases.${phase}`)} tone={BOOKING_APPEARANCE[phase].tone} />
        }
      />
    </Card>
  );
}
