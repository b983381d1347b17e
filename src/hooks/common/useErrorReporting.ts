import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { reportIfUnexpected, subscribeToUnexpectedErrors } from '../../utils/unexpectedErrors';

/** Passes the unexpected errors of queries, mutations and other actions to the error reporter. */
export function useErrorReporting(): void {
  const { errorReporter } = usePlatform();
  const queryClient = useQueryClient();

  useEffect(() => {
    const subscriptions = [
      errorReporter.startDelivery(),
      subscribeToUnexpectedErrors((error, source) => void errorReporter.reportError(error, source)),
      queryClient.getQueryCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'error') {
          reportIfUnexpected(event.action.error, 'query');
        }
      }),
      queryClient.getMutationCache().subscribe(event => {
        if (event.type === 'updated' && event.action.type === 'error') {
          reportIfUnexpected(event.action.error, 'action');
        }
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [errorReporter, queryClient]);
}
