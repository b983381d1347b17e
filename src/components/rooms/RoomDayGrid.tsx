import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useCurrentTime } from '../../hooks/common/useCurrentTime';
import { useSelectedDate } from '../../hooks/common/useSelectedDate';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useBookingSubmission } from '../../hooks/rooms/useBookingSubmission';
import { useSeriesPreview } from '../../hooks/rooms/useBookings';
import { useRefreshRooms, useRoomDay } from '../../hooks/rooms/useRooms';
import { useSlotSelection } from '../../hooks/rooms/useSlotSelection';
import type { Booking, Room, RoomSlot, TimeRange } from '../../types/rooms';
import { getFirstBookableDate, getMaxWeekCount } from '../../utils/rooms/bookings';
import { hideToast, showToast } from '../../utils/toasts';
import {
  ConfirmDialog,
  QueryFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../common';
import { BookingFooter } from './BookingFooter';
import { DayPicker } from './DayPicker';
import { RepeatCard } from './RepeatCard';
import { RoomCard } from './RoomCard';
import { RoomSlotPicker } from './RoomSlotPicker';
import { UnconfirmedBooking } from './UnconfirmedBooking';

const GRID_BLOCK_HEIGHTS = [22, 41, 41, 41, 41];

type RoomDayGridProps = {
  room: Room;
  initialRange: TimeRange | null;
  onBooked: (booking: Booking) => void;
};

export function RoomDayGrid({ room, initialRange, onBooked }: RoomDayGridProps): React.JSX.Element {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const calendar = useCalendar();
  const nowMs = useCurrentTime();
  const { limits } = useServerConfig();
  const [date, setDate] = useSelectedDate(
    initialRange
      ? calendar.getDate(initialRange.start)
      : getFirstBookableDate(room, limits.bookingStepMinutes, calendar),
  );
  const dayQuery = useRoomDay(room.id, date);
  const refreshRooms = useRefreshRooms();
  const { submitRange, pendingRange, unconfirmedRange, alreadySavedError, clearError } =
    useBookingSubmission(room.id, onBooked);
  const futureSlots = dayQuery.data?.slots.filter(slot => Date.parse(slot.start) > nowMs) ?? [];
  const { selection, toggleSlot } = useSlotSelection(futureSlots, initialRange);
  const [requestedWeekCount, setRequestedWeekCount] = useState(1);
  const maxWeekCount = getMaxWeekCount(date, limits, calendar);
  const weekCount = Math.min(requestedWeekCount, maxWeekCount);
  const previewQuery = useSeriesPreview(room.id, selection.range, weekCount);
  const today = calendar.getToday();

  function handleSlotPress(slot: RoomSlot): void {
    if (slot.status === 'free') {
      // An earlier error would otherwise seem to be about this slot, or about the confirmed booking.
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

  function openSavedBooking(path: string): void {
    clearError();
    linkTo(`/${path}`);
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('rooms.book')} subtitle={t('rooms.grid.subtitle')} />}
      footer={
        <>
          {unconfirmedRange && <UnconfirmedBooking roomId={room.id} range={unconfirmedRange} />}
          <BookingFooter
            date={date}
            selection={pendingRange ? { range: pendingRange } : selection}
            isLoading={pendingRange !== null}
            weekCount={weekCount}
            freeWeekCount={previewQuery.data?.freeDates.length}
            onConfirm={range => submitRange({ ...range, weekCount })}
          />
        </>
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
      {selection.range && maxWeekCount > 1 && (
        <RepeatCard
          firstDate={date}
          weekCount={weekCount}
          maxWeekCount={maxWeekCount}
          previewQuery={previewQuery}
          onChange={setRequestedWeekCount}
        />
      )}
      {alreadySavedError && (
        <ConfirmDialog
          isVisible
          title={t('rooms.alreadyBooked.title')}
          message={t('rooms.alreadyBooked.message', { summary: alreadySavedError.recordSummary })}
          confirmLabel={t('rooms.alreadyBooked.open')}
          confirmVariant="primary"
          dismissLabel={t('rooms.alreadyBooked.stay')}
          onConfirm={() => openSavedBooking(alreadySavedError.recordPath)}
          onDismiss={clearError}
        />
      )}
    </ScreenLayout>
  );
}
