import type { PathConfigMap } from '@react-navigation/native';
import { InboxScreen } from '../../screens/chats/InboxScreen';
import { ReportedMessagesScreen } from '../../screens/chats/ReportedMessagesScreen';
import { ThreadScreen } from '../../screens/chats/ThreadScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const chatLinks: PathConfigMap<StackParamList> = {
  Inbox: 'staff/:section/inbox',
  ReportedMessages: 'staff/:section/reported-messages',
  Thread: 'threads/:threadId?',
  Support: 'support',
};

export const chatScreens = (
  <>
    <Stack.Screen name="Inbox" component={InboxScreen} getId={getRouteId} />
    <Stack.Screen name="ReportedMessages" component={ReportedMessagesScreen} getId={getRouteId} />
    <Stack.Screen name="Thread" component={ThreadScreen} getId={getRouteId} />
    <Stack.Screen name="Support" component={ThreadScreen} />
  </>
);
