import { useQuery } from '@tanstack/react-query';
import { getSigningState } from '../../services/documents/documentService';
import type { SigningState } from '../../types/documents';
import { useCountdown } from '../common/useCountdown';
import { useServerConfig } from '../common/useServerConfig';
import { DOCUMENTS_TOPIC } from './useDocuments';

/**
 * The lock counts down from the arrival of the response, so a wrong phone clock does not affect it.
 * Until a response arrives, signing is assumed to be possible, and the server decides.
 */
export function useSigningState(): SigningState {
  const { signingMaxAttemptCount } = useServerConfig().limits;
  const { data, dataUpdatedAt } = useQuery({
    queryKey: [DOCUMENTS_TOPIC, 'signingState'],
    queryFn: getSigningState,
  });
  const lockSeconds = data?.remainingLockSeconds ?? 0;
  const countdownSeconds = useCountdown(lockSeconds > 0 ? dataUpdatedAt + lockSeconds * 1000 : 0);
  const hasLockEnded = lockSeconds > 0 && countdownSeconds === 0;

  return {
    isAvailable: data?.isAvailable ?? true,
    certificateExpiresAt: data?.certificateExpiresAt ?? null,
    remainingAttemptCount:
      data && !hasLockEnded ? data.remainingAttemptCount : signingMaxAttemptCount,
    remainingLockSeconds: Math.min(countdownSeconds, lockSeconds),
  };
}
