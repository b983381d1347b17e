import type { UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { createRoom, getRoom, removeRoom, updateRoom } from '../../services/rooms/roomService';
import type { Versioned } from '../../types/api';
import type { Room, RoomChangeOptions, RoomFields } from '../../types/rooms';
import { hasErrorCode } from '../../utils/apiError';
import { joinDetails } from '../../utils/text';
import { useCreateMutation } from '../common/useCreateMutation';
import { useRecordEditor, type RecordEditor } from '../common/useRecordEditor';
import { useDeleteMutation, type DeleteMutation } from '../common/useWriteMutations';
import { ROOMS_TOPIC } from './useRooms';

/** Returns the number of bookings that prevented a change, or 0 for any other error. */
export function countConflictingBookings(error: unknown): number {
  return hasErrorCode(error, 'room_has_bookings') ? Number(error.problem.params?.bookingCount) : 0;
}

export function useCreateRoom(): UseMutationResult<Room, Error, RoomFields> {
  return useCreateMutation([ROOMS_TOPIC], body => createRoom(body), {
    describeSaved: ({ id, name, capacity }) => ({
      summary: joinDetails(name, t('rooms.seats', { count: capacity })),
      path: `rooms/${id}/bookings`,
    }),
  });
}

/** A save that would cancel bookings rejects unless `confirmCancellation` resolves to true. */
export function useRoomEditor(
  roomId: string,
  confirmCancellation: (bookingCount: number) => Promise<boolean>,
): RecordEditor<Room, RoomFields> {
  async function updateRecord(id: string, body: Versioned<RoomFields>): Promise<Room> {
    try {
      return await updateRoom(id, body, { onConflict: 'refuse' });
    } catch (error) {
      const bookingCount = countConflictingBookings(error);
      if (bookingCount > 0 && (await confirmCancellation(bookingCount))) {
        return updateRoom(id, body, { onConflict: 'cancel_bookings' });
      }
      throw error;
    }
  }

  return useRecordEditor<Room, RoomFields>({
    id: roomId,
    topics: [ROOMS_TOPIC],
    fetchRecord: getRoom,
    updateRecord,
    getFields: room => room,
    describeFields: ({ name, capacity, openFrom, openTo }) => [
      { label: t('rooms.form.name'), value: name },
      { label: t('rooms.form.capacity'), value: String(capacity) },
      { label: t('rooms.form.openFrom'), value: openFrom },
      { label: t('rooms.form.openTo'), value: openTo },
    ],
  });
}

export function useRemoveRoom(roomId: string): DeleteMutation<RoomChangeOptions> {
  return useDeleteMutation([ROOMS_TOPIC], options => removeRoom(roomId, options));
}
