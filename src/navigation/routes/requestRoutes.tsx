import type { PathConfigMap } from '@react-navigation/native';
import { AddCommentScreen } from '../../screens/requests/AddCommentScreen';
import { AddStaffNoteScreen } from '../../screens/requests/AddStaffNoteScreen';
import { MarkDuplicateScreen } from '../../screens/requests/MarkDuplicateScreen';
import { MyJobsScreen } from '../../screens/requests/MyJobsScreen';
import { MyReportsScreen } from '../../screens/requests/MyReportsScreen';
import { NewRequestScreen } from '../../screens/requests/NewRequestScreen';
import { PassCheckScreen } from '../../screens/requests/PassCheckScreen';
import { RejectRequestScreen } from '../../screens/requests/RejectRequestScreen';
import { RequestDetailScreen } from '../../screens/requests/RequestDetailScreen';
import { RequestFormScreen } from '../../screens/requests/RequestFormScreen';
import { RequestQueueScreen } from '../../screens/requests/RequestQueueScreen';
import { RequestStatisticsScreen } from '../../screens/requests/RequestStatisticsScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const requestLinks: PathConfigMap<StackParamList> = {
  RequestDetail: 'requests/:requestId',
  AddComment: 'requests/:requestId/comment',
  AddStaffNote: 'requests/:requestId/note',
  MarkDuplicate: 'requests/:requestId/duplicate',
  RejectRequest: 'requests/:requestId/reject',
  RequestQueue: 'staff/:section/requests',
  RequestStatistics: 'staff/:section/requests/report',
  PassCheck: 'passes/check',
  MyJobs: 'jobs',
  NewRequest: 'requests/new',
  RequestForm: 'requests/new/:section/:type',
  MyReports: 'reports',
};

export const requestScreens = (
  <>
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} getId={getRouteId} />
    <Stack.Screen name="AddComment" component={AddCommentScreen} getId={getRouteId} />
    <Stack.Screen name="AddStaffNote" component={AddStaffNoteScreen} getId={getRouteId} />
    <Stack.Screen name="MarkDuplicate" component={MarkDuplicateScreen} getId={getRouteId} />
    <Stack.Screen name="RejectRequest" component={RejectRequestScreen} getId={getRouteId} />
    <Stack.Screen name="RequestQueue" component={RequestQueueScreen} getId={getRouteId} />
    <Stack.Screen name="RequestStatistics" component={RequestStatisticsScreen} getId={getRouteId} />
    <Stack.Screen name="PassCheck" component={PassCheckScreen} getId={getRouteId} />
    <Stack.Screen name="MyJobs" component={MyJobsScreen} />
    <Stack.Screen name="NewRequest" component={NewRequestScreen} />
    <Stack.Screen name="RequestForm" component={RequestFormScreen} getId={getRouteId} />
    <Stack.Screen name="MyReports" component={MyReportsScreen} />
  </>
);
