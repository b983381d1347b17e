import type { PathConfigMap } from '@react-navigation/native';
import { ThreadScreen } from '../../screens/threads/ThreadScreen';
import type { ThreadAddress } from '../../types/threads';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type ThreadParamList = {
  /** A thread's id, or the target of one of the user's contacts, whose thread may not exist yet. */
  Thread: ThreadAddress;
  Support: undefined;
};

export const threadLinks: PathConfigMap<ThreadParamList> = {
  Thread: 'threads/:threadId?',
  Support: 'support',
};

export const threadScreens = (
  <>
    <Stack.Screen name="Thread" component={ThreadScreen} getId={getRouteId} />
    <Stack.Screen name="Support" component={ThreadScreen} />
  </>
);
