import type { PathConfigMap } from '@react-navigation/native';
import { EditEventScreen } from '../../screens/events/EditEventScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen';
import { EventsScreen } from '../../screens/events/EventsScreen';
import { NewEventScreen } from '../../screens/events/NewEventScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const eventLinks: PathConfigMap<StackParamList> = {
  Events: 'events',
  SectionEvents: 'events/sections/:section',
  ManageEvents: 'staff/:section/events',
  EventDetail: 'events/:eventId',
  NewEvent: 'staff/:section/events/new',
  EditEvent: 'events/:eventId/edit',
};

export const eventScreens = (
  <>
    <Stack.Screen name="Events" component={EventsScreen} />
    <Stack.Screen name="SectionEvents" component={EventsScreen} getId={getRouteId} />
    <Stack.Screen name="ManageEvents" component={EventsScreen} getId={getRouteId} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} getId={getRouteId} />
    <Stack.Screen name="NewEvent" component={NewEventScreen} getId={getRouteId} />
    <Stack.Screen name="EditEvent" component={EditEventScreen} getId={getRouteId} />
  </>
);
