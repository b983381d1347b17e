import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Booking, TimeRange, WeeklyRange } from '../../types/rooms';
import { AlreadySavedError, ApiError, hasErrorCode } from '../../utils/apiError';
import { showErrorToast } from '../../utils/toasts';
import { useCreateBooking } from './useBookings';

type BookingSubmission = {
  submitRange: (range: WeeklyRange) => void;
  /** Not null while a request is in progress. */
  pendingRange: TimeRange | null;
  /** The range of the last request that got no response. */
  unconfirmedRange: TimeRange | null;
  /** Set when the submitted range was not booked, because an earlier request had booked another. */
  alreadySavedError: AlreadySavedError | null;
  clearError: () => void;
};

export function useBookingSubmission(
  roomId: string,
  onBooked: (booking: Booking) => void,
): BookingSubmission {
  const navigation = useNavigation();
  const { mutateAsync, isPending, variables, error, reset } = useCreateBooking(roomId);
  const [unconfirmedRange, setUnconfirmedRange] = useState<TimeRange | null>(null);

  function handleFailure(failure: unknown, range: TimeRange): void {
    const isOutcomeUnknown = failure instanceof ApiError && failure.problem.isOutcomeUnknown;
    const isAlreadySaved = failure instanceof AlreadySavedError;
    if (isOutcomeUnknown) {
      setUnconfirmedRange(range);
    } else if (isAlreadySaved || hasErrorCode(failure, 'booking_conflict')) {
      // The server looks for an earlier request first, so a conflict means that none was saved.
      setUnconfirmedRange(null);
    }

    const isShownInline = isAlreadySaved || (isOutcomeUnknown && navigation.isFocused());
    if (!isShownInline) {
      showErrorToast(failure);
    }
  }

  function submitRange(range: WeeklyRange): void {
    // Unlike onError, the rejection is also reported after the user has left the screen.
    mutateAsync(range, { onSuccess: onBooked }).catch(failure => handleFailure(failure, range));
  }

  return {
    submitRange,
    pendingRange: isPending ? variables : null,
    unconfirmedRange,
    alreadySavedError: error instanceof AlreadySavedError ? error : null,
    clearError: reset,
  };
}
