import type { PathConfigMap } from '@react-navigation/native';
import { ImportColumnsScreen } from '../../screens/imports/ImportColumnsScreen';
import { ImportDetailScreen } from '../../screens/imports/ImportDetailScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { ImportTarget } from '../../types/imports';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type ImportParamList = {
  Import: ImportTarget;
  ImportDetail: { importId: string };
  ImportColumns: { importId: string };
};

export const importLinks: PathConfigMap<ImportParamList> = {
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
