import type { PathConfigMap } from '@react-navigation/native';
import { BookingDetailScreen } from '../../screens/rooms/BookingDetailScreen';
import { BookRoomScreen } from '../../screens/rooms/BookRoomScreen';
import { EditRoomScreen } from '../../screens/rooms/EditRoomScreen';
import { FindRoomScreen } from '../../screens/rooms/FindRoomScreen';
import { ManageRoomsScreen } from '../../screens/rooms/ManageRoomsScreen';
import { MyBookingsScreen } from '../../screens/rooms/MyBookingsScreen';
import { NewRoomScreen } from '../../screens/rooms/NewRoomScreen';
import { RoomBookingsScreen } from '../../screens/rooms/RoomBookingsScreen';
import { RoomsScreen } from '../../screens/rooms/RoomsScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const roomLinks: PathConfigMap<StackParamList> = {
  Rooms: 'rooms',
  FindRoom: 'rooms/find',
  BookRoom: 'rooms/:roomId',
  MyBookings: 'bookings',
  BookingDetail: 'bookings/:bookingId',
  BookingResult: 'bookings/:bookingId/result',
  ManageRooms: 'staff/:section/rooms',
  NewRoom: 'rooms/new',
  RoomBookings: 'rooms/:roomId/bookings',
  EditRoom: 'rooms/:roomId/edit',
};

export const roomScreens = (
  <>
    <Stack.Screen name="Rooms" component={RoomsScreen} />
    <Stack.Screen name="FindRoom" component={FindRoomScreen} />
    <Stack.Screen name="BookRoom" component={BookRoomScreen} getId={getRouteId} />
    <Stack.Screen name="MyBookings" component={MyBookingsScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} getId={getRouteId} />
    <Stack.Screen name="BookingResult" component={BookingDetailScreen} getId={getRouteId} />
    <Stack.Screen name="ManageRooms" component={ManageRoomsScreen} getId={getRouteId} />
    <Stack.Screen name="NewRoom" component={NewRoomScreen} />
    <Stack.Screen name="RoomBookings" component={RoomBookingsScreen} getId={getRouteId} />
    <Stack.Screen name="EditRoom" component={EditRoomScreen} getId={getRouteId} />
  </>
);
