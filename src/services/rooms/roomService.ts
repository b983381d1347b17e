import type { Creation, Page, QueryParams, Versioned } from '../../types/api';
import type {
  FreeRoomFilter,
  ListedRoom,
  NewRoom,
  Room,
  RoomChangeOptions,
  RoomDay,
  RoomFields,
} from '../../types/rooms';
import { apiClient, postCreation } from '../apiClient';

/** `roomId` can come from a deep link. */
export function getRoomPath(roomId: string): string {
  return `/rooms/${encodeURIComponent(roomId)}`;
}

export async function listRooms(params: QueryParams<'listRooms'>): Promise<Page<ListedRoom>> {
  const { data } = await apiClient.get<Page<ListedRoom>>('/rooms', { params });
  return data;
}

export async function listFreeRooms(params: FreeRoomFilter): Promise<Page<Room>> {
  const { data } = await apiClient.get<Page<Room>>('/rooms/free', { params });
  return data;
}

export async function getRoom(roomId: string): Promise<Room> {
  const { data } = await apiClient.get<Room>(getRoomPath(roomId));
  return data;
}

export async function getRoomDay(roomId: string, date: string): Promise<RoomDay> {
  const { data } = await apiClient.get<RoomDay>(`${getRoomPath(roomId)}/slots`, {
    params: { date },
  });
  return data;
}

export function createRoom(room: NewRoom): Promise<Creation<Room>> {
  return postCreation('/rooms', room);
}

export async function updateRoom(
  roomId: string,
  body: Versioned<RoomFields>,
  params: RoomChangeOptions,
): Promise<Room> {
  const { data } = await apiClient.put<Room>(getRoomPath(roomId), body, { params });
  return data;
}

export async function removeRoom(roomId: string, params: RoomChangeOptions): Promise<void> {
  await apiClient.delete(getRoomPath(roomId), { params });
}
