import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getRoom, getRoomDay, listRooms } from '../../services/rooms/roomService';
import type { Room, RoomDay } from '../../types/rooms';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';

export const ROOMS_TOPIC = 'rooms';
const LIST_QUERY_KEY = [ROOMS_TOPIC, 'list'];

export function useRooms(): PagedQuery<Room> {
  return usePagedQuery({ queryKey: LIST_QUERY_KEY, fetchPage: cursor => listRooms({ cursor }) });
}

export function useRoom(roomId: string): ListedRecordQuery<Room> {
  return useListedRecord({
    id: roomId,
    queryKey: [ROOMS_TOPIC, 'detail', roomId],
    fetchRecord: getRoom,
  });
}

/** Availability is soon out of date, so it is kept out of the offline cache. */
export function useRoomDay(roomId: string, date: string): UseQueryResult<RoomDay> {
  return useQuery({
    queryKey: [ROOMS_TOPIC, 'day', roomId, date],
    queryFn: () => getRoomDay(roomId, date),
    meta: { isPersisted: false },
  });
}

export function useRefreshRooms(): () => Promise<unknown> {
  return useRefresh([ROOMS_TOPIC]);
}
