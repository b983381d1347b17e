import { useRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/common';
import './src/config/i18n';
import { useAppStartup } from './src/hooks/common/useAppStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformContext } from './src/platform/PlatformContext';
import type { Platform } from './src/platform/types';
import { CalendarProvider } from './src/providers/CalendarProvider';
import { ErrorHandlingProvider } from './src/providers/ErrorHandlingProvider';
import { QueryProvider } from './src/providers/QueryProvider';
import { QueueProvider } from './src/providers/QueueProvider';
import { ServerConfigProvider, type CachedConfig } from './src/providers/ServerConfigProvider';
import { ThemeProvider } from './src/providers/ThemeProvider';
import { useSessionStore } from './src/stores/sessionStore';

type AppProps = {
  platform: Platform;
  apiBaseUrl: string;
};

export function App({ platform, apiBaseUrl }: AppProps): React.JSX.Element | null {
  const isStarted = useAppStartup(platform, apiBaseUrl);
  const userId = useSessionStore(state => state.user?.id);
  const latestConfigRef = useRef<CachedConfig>(null);

  if (!isStarted) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <ThemeProvider>
            <QueueProvider>
              {/* The key gives each user a new cache, which an earlier user's late response cannot reach. */}
              <QueryProvider key={userId} userId={userId}>
                <ErrorHandlingProvider>
                  <ServerConfigProvider latestConfigRef={latestConfigRef}>
                    <CalendarProvider>
                      <RootNavigator />
                    </CalendarProvider>
                  </ServerConfigProvider>
                </ErrorHandlingProvider>
              </QueryProvider>
            </QueueProvider>
            <ToastHost />
          </ThemeProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
