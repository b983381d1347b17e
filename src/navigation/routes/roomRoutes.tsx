import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type RoomParamList = {
  Rooms: undefined;
  ManageRooms: { section: Section };
};

export const roomLinks: PathConfigMap<RoomParamList> = {};

export const roomScreens = <></>;
