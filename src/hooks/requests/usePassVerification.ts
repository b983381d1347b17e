import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { verifyPass } from '../../services/requests/passService';
import type { Section } from '../../types/api';
import type { PassVerification } from '../../types/requests';
import { MINUTE_MS } from '../../utils/dates';
import { REQUESTS_TOPIC } from './useRefreshRequests';

/** A verdict follows its pass while it is shown, and is discarded when `codeOrPlate` changes. */
export function usePassVerification(
  codeOrPlate: string | null,
  section: Section | undefined,
): UseQueryResult<PassVerification> {
  return useQuery({
    queryKey: [REQUESTS_TOPIC, 'verification', { codeOrPlate, section }],
    queryFn: codeOrPlate ? () => verifyPass({ codeOrPlate, section }) : skipToken,
    // A pass starts and expires without a push message.
    refetchInterval: MINUTE_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
