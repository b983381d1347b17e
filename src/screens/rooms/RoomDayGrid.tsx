import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../components/common';
import { BookingFooter } from '../../components/rooms/BookingFooter';
import { DayPicker } from '../../components/rooms/DayPicker';
import { RoomCard } from '../../components/rooms/RoomCard';
import { RoomSlotPicker } from '../../components/rooms/RoomSlotPicker';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useCreateBooking } from '../../hooks/rooms/useBookings';
import { useRefreshRooms, useRoomDay } from '../../hooks/rooms/useRooms';
import { useSlotSelection } from '../../hooks/rooms/useSlotSelection';
import type { Booking, Room, RoomSlot } from '../../types/rooms';
import { getFirstBookableDate } from '../../utils/rooms/bookings';
import { hideToast, showErrorToast, showToast } from '../../utils/toasts';

const GRID_BLOCK_HEIGHTS = [22, 41, 41, 41, 41];

type RoomDayGridProps = { room: Room; onBooked: (booking: Booking) => void };

export function RoomDayGrid({ room, onBooked }: RoomDayGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();
  const { limits } = useServerConfig();
  const [date, setDate] = useState(() =>
    getFirstBookableDate(room, limits.bookingStepMinutes, calendar),
  );
  const dayQuery = useRoomDay(room.id, date);
  const refreshRooms = useRefreshRooms();
  const createBooking = useCreateBooking(room.id);
  const futureSlots = dayQuery.data?.slots.filter(slot => Date.parse(slot.start) > nowMs) ?? [];
  const { selection, toggleSlot } = useSlotSelection(futureSlots);
  const today = calendar.getToday();

  function handleSlotPress(slot: RoomSlot): void {
    if (slot.status === 'free') {
      // An earlier refusal would otherwise seem to be about this slot, or about the confirmed booking.
      hideToast();
      toggleSlot(slot);
      return;
    }
    showToast(
      t(slot.status === 'own' ? 'rooms.grid.ownConflict' : 'errors.booking_conflict'),
      'danger',
    );
    void dayQuery.refetch();
  }

  function confirmBooking(): void {
    if (selection.range) {
      // Unlike onError, the rejection is also reported after the user has left the screen.
      createBooking.mutateAsync(selection.range, { onSuccess: onBooked }).catch(showErrorToast);
    }
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('rooms.book')} subtitle={t('rooms.grid.subtitle')} />}
      footer={
        <BookingFooter
          date={date}
          range={createBooking.isPending ? createBooking.variables : selection.range}
          restartReason={selection.restartReason}
          isLoading={createBooking.isPending}
          onConfirm={confirmBooking}
        />
      }
      onRefresh={refreshRooms}
    >
      <StaleDataBanner query={dayQuery} />
      <RoomCard room={room} />
      <DayPicker
        date={date}
        minDate={today}
        maxDate={calendar.addDays(today, limits.bookingMaxDaysAhead)}
        onChange={setDate}
      />
      {dayQuery.data ? (
        <RoomSlotPicker slots={futureSlots} range={selection.range} onPress={handleSlotPress} />
      ) : (
        <QueryFallback query={dayQuery} blockHeights={GRID_BLOCK_HEIGHTS} />
      )}
    </ScreenLayout>
  );
}
