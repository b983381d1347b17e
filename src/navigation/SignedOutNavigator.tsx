import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { useMemo, useState, type PropsWithChildren } from 'react';
import { useGuestMode } from '../hooks/auth/useGuestMode';
import { useHasAccessToken } from '../hooks/auth/useSessionUser';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { UnlockSignInScreen } from '../screens/auth/UnlockSignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { GuestHomeScreen } from '../screens/home/GuestHomeScreen';
import { logUnhandledAction } from '../utils/navigation';
import { GuestBackgroundSync } from './BackgroundSync';
import { featureScreens } from './featureScreens';
import { resolveSignedOutLink } from './guestLinks';
import { NotificationHandler } from './NotificationHandler';
import { ReminderHandler } from './ReminderHandler';
import { getRouteId } from './getRouteId';
import { Stack } from './Stack';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';

type GuestLayoutProps = PropsWithChildren<{ state: NavigationState }>;

/** A guest receives push messages from the first write on. */
function GuestLayout({ state, children }: GuestLayoutProps): React.JSX.Element {
  const hasAccessToken = useHasAccessToken();
  const currentRoute = state.routes[state.index];
  return (
    <>
      {children}
      {hasAccessToken && currentRoute && <NotificationHandler currentRoute={currentRoute} />}
    </>
  );
}

function renderLayout(props: GuestLayoutProps): React.JSX.Element {
  return <GuestLayout {...props} />;
}

export function SignedOutNavigator(): React.JSX.Element {
  const theme = useNavigationTheme();
  const { isGuest } = useGuestMode();
  const [isReady, setIsReady] = useState(false);
  const deepLinks = useDeepLinks();
  const linking = useMemo(
    () => ({ ...deepLinks, getStateFromPath: resolveSignedOutLink }),
    [deepLinks],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      onUnhandledAction={logUnhandledAction}
    >
      <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false }}>
        {isGuest && (
          <>
            {/* It has the name of a member's first route, so links and feature screens work for both. */}
            <Stack.Screen name="Tabs" component={GuestHomeScreen} />
            {featureScreens}
          </>
        )}
        {/* The change of key removes Welcome from the stack when guest mode starts. */}
        <Stack.Group navigationKey={isGuest ? 'guest' : 'welcome'}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} getId={getRouteId} />
          <Stack.Screen name="UnlockSignIn" component={UnlockSignInScreen} getId={getRouteId} />
        </Stack.Group>
      </Stack.Navigator>
      {isGuest && isReady && <ReminderHandler />}
      {isGuest && <GuestBackgroundSync />}
    </NavigationContainer>
  );
}
