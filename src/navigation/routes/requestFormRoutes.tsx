import type { PathConfigMap } from '@react-navigation/native';
import { MyReportsScreen } from '../../screens/requestForms/MyReportsScreen';
import { NewRequestScreen } from '../../screens/requestForms/NewRequestScreen';
import { RequestFormScreen } from '../../screens/requestForms/RequestFormScreen';
import type { Section } from '../../types/api';
import type { RequestType } from '../../types/requests';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type RequestFormParamList = {
  NewRequest: undefined;
  /** `draft` is the client id of a failed queue item to edit. */
  RequestForm: { section: Section; type: RequestType; draft?: string };
  MyReports: undefined;
};

export const requestFormLinks: PathConfigMap<RequestFormParamList> = {
  NewRequest: 'requests/new',
  RequestForm: 'requests/new/:section/:type',
  MyReports: 'reports',
};

export const requestFormScreens = (
  <>
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="RequestForm" component={RequestFormScreen} getId={getRouteId} />
    <Stack.Screen name="MyReports" component={MyReportsScreen} />
  </>
);
