import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createRoom, removeRoom, updateRoom } from '../../services/api/roomService';
import type { Room, RoomChangeOptions, RoomFields } from '../../types/rooms';
import { ApiError } from '../../utils/apiError';
import { useClientId } from '../common/useClientId';
import { useSaveMutation } from '../common/useWriteMutations';
import { ROOMS_TOPIC, useRefreshRooms } from './useRooms';

/** `conflictCount` is the number of bookings that prevented the change, or 0 when it was made. */
type RoomChangeResult = { conflictCount: number };
type RoomUpdate = RoomChangeOptions & { fields: RoomFields };

function useRoomChange<Variables>(
  sendChange: (variables: Variables) => Promise<unknown>,
): UseMutationResult<RoomChangeResult, Error, Variables> {
  const refreshRooms = useRefreshRooms();

  async function attemptChange(variables: Variables): Promise<RoomChangeResult> {
    try {
      await sendChange(variables);
      return { conflictCount: 0 };
    } catch (error) {
      if (error instanceof ApiError && error.code === 'room_has_bookings') {
        return { conflictCount: Number(error.problem.params?.bookingCount) };
      }
      throw error;
    }
  }

  return useMutation({ mutationFn: attemptChange, onSuccess: () => void refreshRooms() });
}

export function useCreateRoom(): UseMutationResult<Room, Error, RoomFields> {
  const clientId = useClientId();
  return useSaveMutation([ROOMS_TOPIC], fields => createRoom({ ...fields, clientId }));
}

export function useUpdateRoom(
  roomId: string,
): UseMutationResult<RoomChangeResult, Error, RoomUpdate> {
  return useRoomChange(({ fields, ...options }: RoomUpdate) => updateRoom(roomId, fields, options));
}

export function useRemoveRoom(
  roomId: string,
): UseMutationResult<RoomChangeResult, Error, RoomChangeOptions> {
  return useRoomChange((options: RoomChangeOptions) => removeRoom(roomId, options));
}
