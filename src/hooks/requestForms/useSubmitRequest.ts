import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { LocalFile } from '../../platform/types';
import { selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type { QueueDraft, SubmitResult } from '../../types/queue';
import type { RequestDraft } from '../../types/requestForms';
import { useQueue } from '../queue/useQueue';
import { useRefreshRequests } from '../requests/useRefreshRequests';
import { getRequestQueryOptions } from '../requests/useRequestDetail';

type SubmitRequest = (draft: RequestDraft, photos: LocalFile[]) => Promise<SubmitResult<'request'>>;

/** Sends a request through the offline queue, in place of the failed item `replacedClientId`. */
export function useSubmitRequest(replacedClientId: string | undefined): SubmitRequest {
  const queue = useQueue();
  const queryClient = useQueryClient();
  const refreshRequests = useRefreshRequests();
  const ownerId = useSessionStore(selectOwnerId);
  const isFormMounted = useRef(false);

  useEffect(() => {
    isFormMounted.current = true;
    return () => {
      isFormMounted.current = false;
    };
  }, []);

  return async function submitRequest(payload, photos) {
    const queueDraft: QueueDraft<'request'> = {
      kind: 'request',
      payload,
      photos,
      replacedClientId,
    };
    try {
      const result = await queue.submitItem(queueDraft);
      if (result.status === 'sent') {
        queryClient.setQueryData(getRequestQueryOptions(result.record.id).queryKey, result.record);
      }
      return result;
    } catch (error) {
      // A conflict means that the free cleaning slots are out of date.
      void refreshRequests();
      // A form that was closed meanwhile cannot keep the values, so they become a failed item.
      if (!isFormMounted.current && selectOwnerId(useSessionStore.getState()) === ownerId) {
        await queue.enqueueItem(queueDraft);
      }
      throw error;
    }
  };
}
