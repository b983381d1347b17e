import type { UseMutationResult } from '@tanstack/react-query';
import {
  listSessions,
  signOutOtherSessions,
  signOutSession,
} from '../../services/auth/deviceSessionService';
import type { DeviceSession } from '../../types/api';
import { usePagedQuery, type PagedQuery } from '../common/usePagedQuery';
import { useSaveMutation } from '../common/useWriteMutations';

const SESSIONS_TOPIC = 'sessions';

export function useDeviceSessions(): PagedQuery<DeviceSession> {
  return usePagedQuery({
    queryKey: [SESSIONS_TOPIC, 'list'],
    fetchPage: cursor => listSessions({ cursor }),
  });
}

export function useSignOutSession(sessionId: string): UseMutationResult<void, Error, void> {
  return useSaveMutation([SESSIONS_TOPIC], () => signOutSession(sessionId));
}

export function useSignOutOtherSessions(): UseMutationResult<void, Error, void> {
  return useSaveMutation([SESSIONS_TOPIC], () => signOutOtherSessions());
}
