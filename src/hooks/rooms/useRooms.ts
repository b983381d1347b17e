import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getRoom, getRoomDay, listFreeRooms, listRooms } from '../../services/rooms/roomService';
import type { FreeRoomFilter, ListedRoom, Room, RoomDay } from '../../types/rooms';
import { useCurrentTime } from '../common/useCurrentTime';
import { useIsOnline } from '../common/useIsOnline';
import { useListedRecord, type ListedRecordQuery } from '../common/useListedRecord';
import { useOnChange } from '../common/useOnChange';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useRefresh } from '../common/useRefresh';

export const ROOMS_TOPIC = 'rooms';
const LIST_QUERY_KEY = [ROOMS_TOPIC, 'list'];

/** Refetches when the next free time of a room has begun. */
export function useRooms(): PagedQuery<ListedRoom> {
  const nowMs = useCurrentTime();
  const isOnline = useIsOnline();
  const refreshRooms = useRefreshRooms();
  const query = usePagedQuery({
    queryKey: LIST_QUERY_KEY,
    fetchPage: cursor => listRooms({ cursor }),
  });
  const isOutdated = query.data?.some(
    ({ nextFreeRange }) => nextFreeRange && Date.parse(nextFreeRange.start) <= nowMs,
  );
  useOnChange(nowMs, () => isOutdated && isOnline && refreshRooms());
  return query;
}

export function useFreeRooms(filter: FreeRoomFilter, isEnabled: boolean): PagedQuery<Room> {
  return usePagedQuery({
    queryKey: [ROOMS_TOPIC, 'free', filter],
    fetchPage: cursor => listFreeRooms({ ...filter, cursor }),
    isPersisted: false,
    isEnabled,
  });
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
