import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getRecordQueryKey, useRefreshContracts, type RecordKind } from './useContracts';

export type DeleteMutation = UseMutationResult<void, Error, void>;

/** Refreshes after a failure too, because a conflict means that the screen is out of date. */
export function useSaveRecord<Item extends { id: string }, Variables>(
  kind: RecordKind,
  mutationFn: (variables: Variables) => Promise<Item>,
): UseMutationResult<Item, Error, Variables> {
  const queryClient = useQueryClient();
  const refreshContracts = useRefreshContracts();
  return useMutation({
    mutationFn,
    onSuccess: record => queryClient.setQueryData(getRecordQueryKey(kind, record.id), record),
    onSettled: () => void refreshContracts(),
  });
}

export function useDeleteRecord(mutationFn: () => Promise<void>): DeleteMutation {
  const refreshContracts = useRefreshContracts();
  return useMutation({ mutationFn, onSettled: () => void refreshContracts() });
}
