import { QueryClientProvider } from '@tanstack/react-query';
import '../../src/config/i18n';
import { PlatformContext } from '../../src/platform/PlatformContext';
import { createQueryClient } from '../../src/services/cache/queryCache';

/** Returns the `wrapper` for rendering one component or hook without App. */
export function createWrapper(platform) {
  const queryClient = createQueryClient();
  return ({ children }) => (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </PlatformContext>
  );
}
