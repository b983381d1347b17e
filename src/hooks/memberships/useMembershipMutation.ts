import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { HOME_QUERY_KEY } from '../home/useHome';

export const BILLING_ACCOUNTS_QUERY_KEY = 'billing-accounts';
export const CLASSES_QUERY_KEY = 'classes';
export const INVITATIONS_QUERY_KEY = 'invitations';
export const MEMBERSHIPS_QUERY_KEY = 'memberships';

// These resources show each other's names and counts, so a change to one can affect all.
const RELATED_QUERY_KEYS = [
  [BILLING_ACCOUNTS_QUERY_KEY],
  [CLASSES_QUERY_KEY],
  [INVITATIONS_QUERY_KEY],
  [MEMBERSHIPS_QUERY_KEY],
  HOME_QUERY_KEY,
];

/** Returns a function that refetches accounts, classes, invitations, memberships and Home. */
export function useRefreshMemberships(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(RELATED_QUERY_KEYS.map(queryKey => queryClient.invalidateQueries({ queryKey })));
}

/** Refreshes after a failure too, because a conflict means that the screen is out of date. */
export function useMembershipMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const refreshMemberships = useRefreshMemberships();
  return useMutation({
    mutationFn,
    onSuccess: refreshMemberships,
    onError: () => void refreshMemberships(),
  });
}
