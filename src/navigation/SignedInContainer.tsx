import {
  NavigationContainer,
  useNavigationContainerRef,
  type Route,
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import type { StackParamList } from '../types/navigation';
import { logUnhandledAction } from '../utils/navigation';
import { UserBackgroundSync } from './BackgroundSync';
import { NotificationHandler } from './NotificationHandler';
import { PositionSharingHandler } from './PositionSharingHandler';
import { ReminderHandler } from './ReminderHandler';
import { useDeepLinks } from './useDeepLinks';
import { useNavigationTheme } from './useNavigationTheme';

export function SignedInContainer({ children }: PropsWithChildren): React.JSX.Element {
  const theme = useNavigationTheme();
  const linking = useDeepLinks();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [currentRoute, setCurrentRoute] = useState<Route<string>>();
  const updateCurrentRoute = (): void => setCurrentRoute(navigationRef.getCurrentRoute());

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={updateCurrentRoute}
      onStateChange={updateCurrentRoute}
      onUnhandledAction={logUnhandledAction}
    >
      {children}
      {currentRoute && <NotificationHandler currentRoute={currentRoute} />}
      {currentRoute && <ReminderHandler />}
      <PositionSharingHandler />
      <UserBackgroundSync />
    </NavigationContainer>
  );
}
