import type { PathConfigMap } from '@react-navigation/native';
import { EditDiscountScreen } from '../../screens/schedules/EditDiscountScreen';
import { EditScheduleScreen } from '../../screens/schedules/EditScheduleScreen';
import { NewDiscountScreen } from '../../screens/schedules/NewDiscountScreen';
import { NewScheduleScreen } from '../../screens/schedules/NewScheduleScreen';
import { ScheduleDetailScreen } from '../../screens/schedules/ScheduleDetailScreen';
import { SchedulesScreen } from '../../screens/schedules/SchedulesScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const scheduleLinks: PathConfigMap<StackParamList> = {
  Schedules: 'staff/:section/billing/schedules',
  NewSchedule: 'staff/:section/billing/schedules/new',
  ScheduleDetail: 'billing-schedules/:scheduleId',
};

export const scheduleScreens = (
  <>
    <Stack.Screen name="Schedules" component={SchedulesScreen} getId={getRouteId} />
    <Stack.Screen name="NewSchedule" component={NewScheduleScreen} getId={getRouteId} />
    <Stack.Screen name="ScheduleDetail" component={ScheduleDetailScreen} getId={getRouteId} />
    <Stack.Screen name="EditSchedule" component={EditScheduleScreen} getId={getRouteId} />
    <Stack.Screen name="NewDiscount" component={NewDiscountScreen} getId={getRouteId} />
    <Stack.Screen name="EditDiscount" component={EditDiscountScreen} getId={getRouteId} />
  </>
);
