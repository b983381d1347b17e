import type { PathConfigMap } from '@react-navigation/native';
import { BlockedUsersScreen } from '../../screens/chats/BlockedUsersScreen';
import { InboxScreen } from '../../screens/chats/InboxScreen';
import { NewChatScreen } from '../../screens/chats/NewChatScreen';
import { ReportedMessagesScreen } from '../../screens/chats/ReportedMessagesScreen';
import { ThreadScreen } from '../../screens/chats/ThreadScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const chatLinks: PathConfigMap<StackParamList> = {
  BlockedUsers: 'settings/blocked',
  Inbox: 'staff/:section/inbox',
  NewChat: 'chats/new',
  ReportedMessages: 'staff/:section/reported-messages',
  Thread: 'threads/:threadId?',
  Support: 'support',
};

export const chatScreens = (
  <>
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} getId={getRouteId} />
    <Stack.Screen name="NewChat" component={NewChatScreen} getId={getRouteId} />
    <Stack.Screen name="ReportedMessages" component={ReportedMessagesScreen} getId={getRouteId} />
    <Stack.Screen name="Thread" component={ThreadScreen} getId={getRouteId} />
    <Stack.Screen name="Support" component={ThreadScreen} />
  </>
);
