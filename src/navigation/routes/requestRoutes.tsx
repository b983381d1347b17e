import type { PathConfigMap } from '@react-navigation/native';
import { AddCommentScreen } from '../../screens/requests/AddCommentScreen';
import { MyJobsScreen } from '../../screens/requests/MyJobsScreen';
import { PassCheckScreen } from '../../screens/requests/PassCheckScreen';
import { RejectRequestScreen } from '../../screens/requests/RejectRequestScreen';
import { RequestDetailScreen } from '../../screens/requests/RequestDetailScreen';
import { RequestQueueScreen } from '../../screens/requests/RequestQueueScreen';
import type { Section } from '../../types/api';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type RequestParamList = {
  RequestDetail: { requestId: string };
  AddComment: { requestId: string };
  /** `cause` selects a suggested reason. */
  RejectRequest: { requestId: string; cause?: 'endedPass' };
  RequestQueue: { section: Section };
  PassCheck: { section?: Section } | undefined;
  MyJobs: undefined;
};

export const requestLinks: PathConfigMap<RequestParamList> = {
  RequestDetail: 'requests/:requestId',
  AddComment: 'requests/:requestId/comment',
  RejectRequest: 'requests/:requestId/reject',
  RequestQueue: 'staff/:section/requests',
  PassCheck: 'passes/check',
  MyJobs: 'jobs',
};

export const requestScreens = (
  <>
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} getId={getRouteId} />
    <Stack.Screen name="AddComment" component={AddCommentScreen} getId={getRouteId} />
    <Stack.Screen name="RejectRequest" component={RejectRequestScreen} getId={getRouteId} />
    <Stack.Screen name="RequestQueue" component={RequestQueueScreen} getId={getRouteId} />
    <Stack.Screen name="PassCheck" component={PassCheckScreen} getId={getRouteId} />
    <Stack.Screen name="MyJobs" component={MyJobsScreen} />
  </>
);
