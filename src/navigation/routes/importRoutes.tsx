import type { PathConfigMap } from '@react-navigation/native';
import { ImportColumnsScreen } from '../../screens/imports/ImportColumnsScreen';
import { ImportDetailScreen } from '../../screens/imports/ImportDetailScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const importLinks: PathConfigMap<StackParamList> = {
  Import: 'staff/:section/import/:kind',
  ImportDetail: 'imports/:importId',
  ImportColumns: 'imports/:importId/columns',
};

export const importScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} getId={getRouteId} />
    <Stack.Screen name="ImportDetail" component={ImportDetailScreen} getId={getRouteId} />
    <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} getId={getRouteId} />
  </>
);
