import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { selectOwnerId, useSessionStore } from '../../stores/sessionStore';
import type { LocalFile } from '../../types/files';
import type { QueueDraft, SubmitResult } from '../../types/queue';
import type { RequestDetail, RequestDraft } from '../../types/requests';
import { AlreadySavedError } from '../../utils/apiError';
import { describeRequest } from '../../utils/requests/requests';
import { useCalendar } from '../common/useCalendar';
import { useQueue } from '../queue/useQueue';
import { useRefreshRequests } from './useRefreshRequests';
import { getRequestQueryOptions } from './useRequestDetail';

type SubmitRequest = (draft: RequestDraft, photos: LocalFile[]) => Promise<SubmitResult<'request'>>;

/**
 * Sends a request through the offline queue, in place of the failed item `replacedClientId`. Rejects
 * with an AlreadySavedError when the server has the version from before the edit.
 */
export function useSubmitRequest(replacedClientId: string | undefined): SubmitRequest {
  const queue = useQueue();
  const queryClient = useQueryClient();
  const calendar = useCalendar();
  const refreshRequests = useRefreshRequests();
  const ownerId = useSessionStore(selectOwnerId);
  const isFormMounted = useRef(false);
  const [hasShownSavedVersion, setHasShownSavedVersion] = useState(false);

  useEffect(() => {
    isFormMounted.current = true;
    return () => {
      isFormMounted.current = false;
    };
  }, []);

  // The unsent edit holds the form's photos, so it stays in the queue until the form closes.
  useEffect(() => {
    if (hasShownSavedVersion && replacedClientId) {
      return () => void queue.discardItem(replacedClientId);
    }
  }, [queue, hasShownSavedVersion, replacedClientId]);

  function createAlreadySavedError(request: RequestDetail): AlreadySavedError {
    const summary = t('queue.request.savedSummary', {
      type: t(`requests.types.${request.type}`),
      number: request.number,
      description: describeRequest(request, calendar),
    });
    return new AlreadySavedError({ summary, path: `requests/${request.id}` });
  }

  async function submitDraft(draft: QueueDraft<'request'>): Promise<SubmitResult<'request'>> {
    try {
      return await queue.submitItem(draft);
    } catch (error) {
      // A conflict means that the free cleaning slots are out of date.
      void refreshRequests();
      // A form that was closed meanwhile cannot keep the values, so they become a failed item.
      if (!isFormMounted.current && selectOwnerId(useSessionStore.getState()) === ownerId) {
        await queue.enqueueItem(draft);
      }
      throw error;
    }
  }

  return async function submitRequest(payload, photos) {
    const result = await submitDraft({ kind: 'request', payload, photos, replacedClientId });
    if (result.status === 'queued') {
      return result;
    }
    queryClient.setQueryData(getRequestQueryOptions(result.record.id).queryKey, result.record);
    if (result.isEarlierVersion) {
      setHasShownSavedVersion(true);
      throw createAlreadySavedError(result.record);
    }
    return result;
  };
}
