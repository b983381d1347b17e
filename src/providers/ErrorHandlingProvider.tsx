import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useErrorReporting } from '../hooks/common/useErrorReporting';
import { usePlatform } from '../platform/PlatformContext';
import { CrashScreen } from '../screens/system/CrashScreen';
import { ErrorBoundary } from './ErrorBoundary';

/** Reports the unexpected errors of `children`, and replaces them when they fail to render. */
export function ErrorHandlingProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { errorReporter } = usePlatform();
  const queryClient = useQueryClient();
  useErrorReporting();

  /** A cached response can be the cause. Offline, the cache is all that the user has, so it stays. */
  function retryRender(remountChildren: () => void): void {
    if (onlineManager.isOnline()) {
      queryClient.removeQueries();
    }
    remountChildren();
  }

  return (
    <ErrorBoundary
      onError={error => void errorReporter.reportError(error, 'render')}
      renderFallback={remountChildren => (
        <CrashScreen onRetry={() => retryRender(remountChildren)} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
