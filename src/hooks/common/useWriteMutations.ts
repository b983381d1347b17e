import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { showErrorToast } from '../../utils/toasts';
import { useRefresh } from './useRefresh';

export type DeleteMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

export type SaveOptions<Result> = {
  /** Caches the result under this key. The mutation then resolves without waiting for the refetch. */
  getResultKey?: (result: Result) => QueryKey;
  /** False by default, because a form, a sheet or a dialog shows the error itself. */
  showsErrorToast?: boolean;
};

/** Refetches `topics` after a failure too, because a conflict means that the screen is out of date. */
export function useSaveMutation<Result, Variables = void>(
  topics: string[],
  mutationFn: (variables: Variables) => Promise<Result>,
  { getResultKey, showsErrorToast = false }: SaveOptions<NoInfer<Result>> = {},
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const refreshQueries = useRefresh(topics);

  return useMutation({
    mutationFn,
    async onSuccess(result) {
      if (getResultKey) {
        queryClient.setQueryData(getResultKey(result), result);
        void refreshQueries();
      } else {
        await refreshQueries();
      }
    },
    onError(error) {
      if (showsErrorToast) {
        showErrorToast(error);
      }
      void refreshQueries();
    },
  });
}

/** Does not wait for the refetch, so that the record's screen closes before that returns 404. */
export function useDeleteMutation<Variables = void>(
  topics: string[],
  mutationFn: (variables: Variables) => Promise<void>,
): DeleteMutation<Variables> {
  const refreshQueries = useRefresh(topics);
  return useMutation({ mutationFn, onSettled: () => void refreshQueries() });
}
