import type { Page, QueryParams } from '../../types/api';
import type { NewRoom, Room, RoomChangeOptions, RoomDay, RoomFields } from '../../types/rooms';
import { apiClient } from '../apiClient';
import { isSavedAs } from './savedFields';

/** `roomId` can come from a deep link. */
export function getRoomPath(roomId: string): string {
  return `/rooms/${encodeURIComponent(roomId)}`;
}

export async function listRooms(params: QueryParams<'listRooms'>): Promise<Page<Room>> {
  const { data } = await apiClient.get<Page<Room>>('/rooms', { params });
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

export async function createRoom({ clientId, ...fields }: NewRoom): Promise<Room> {
  const { data: room } = await apiClient.post<Room>('/rooms', { clientId, ...fields });
  return isSavedAs(room, fields) ? room : updateRoom(room.id, fields, {});
}

export async function updateRoom(
  roomId: string,
  fields: RoomFields,
  params: RoomChangeOptions,
): Promise<Room> {
  const { data } = await apiClient.put<Room>(getRoomPath(roomId), fields, { params });
  return data;
}

export async function removeRoom(roomId: string, params: RoomChangeOptions): Promise<void> {
  await apiClient.delete(getRoomPath(roomId), { params });
}
