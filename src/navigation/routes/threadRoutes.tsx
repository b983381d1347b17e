import type { PathConfigMap } from '@react-navigation/native';

export type ThreadParamList = {
  /** A thread's id, or the target of one of the user's contacts, whose thread may not exist yet. */
  Thread:
    | { threadId: string }
    | { kind: 'admin' }
    | { kind: 'manager'; section: 'apartment' | 'office' }
    | { kind: 'mentor'; mentorId: string }
    | { kind: 'support' };
  Support: undefined;
};

export const threadLinks: PathConfigMap<ThreadParamList> = {
  Thread: 'threads/:threadId?',
  Support: 'support',
};

export const threadScreens = <></>;
