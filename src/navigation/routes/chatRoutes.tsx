import type { PathConfigMap } from '@react-navigation/native';
import { InboxScreen } from '../../screens/chats/InboxScreen';
import { ReportedMessagesScreen } from '../../screens/chats/ReportedMessagesScreen';
import type { Section } from '../../types/api';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type ChatParamList = {
  Inbox: { section: Section };
  ReportedMessages: { section: Section };
};

export const chatLinks: PathConfigMap<ChatParamList> = {
  Inbox: 'staff/:section/inbox',
  ReportedMessages: 'staff/:section/reported-messages',
};

export const chatScreens = (
  <>
    <Stack.Screen name="Inbox" component={InboxScreen} getId={getRouteId} />
    <Stack.Screen name="ReportedMessages" component={ReportedMessagesScreen} getId={getRouteId} />
  </>
);
