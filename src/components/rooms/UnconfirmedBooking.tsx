import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useRoomDay } from '../../hooks/rooms/useRooms';
import type { TimeRange } from '../../types/rooms';
import { formatBookingTime } from '../../utils/rooms/bookings';
import { hasRangeStatus } from '../../utils/rooms/slotSelection';
import { Banner } from '../common';

type UnconfirmedBookingProps = { roomId: string; range: TimeRange };

/** A booking request that got no response. Its day's slots show whether it was saved. */
export function UnconfirmedBooking({ roomId, range }: UnconfirmedBookingProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const slots = useRoomDay(roomId, calendar.getDate(range.start)).data?.slots ?? [];
  const time = formatBookingTime(range, calendar);

  return hasRangeStatus(range, slots, 'own') ? (
    <Banner icon={CircleCheck} tone="success" message={t('rooms.unconfirmed.saved', { time })} />
  ) : (
    <Banner icon={Clock} tone="warning" message={t('rooms.unconfirmed.unknown', { time })} />
  );
}
