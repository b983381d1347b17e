import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useSessionUser } from '../hooks/auth/useSessionUser';
import { useRefetchAfterSend } from '../hooks/queue/useQueue';
import { useQueueToasts } from '../hooks/queue/useQueueToasts';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { SignedInContainer } from './SignedInContainer';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { Stack } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): React.JSX.Element {
  const user = useSessionUser();
  const theme = useNavigationTheme();
  useRefetchAfterSend();
  useQueueToasts();

  return (
    <>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {!user && <SignedOutNavigator />}
      {user && !user.displayName && (
        <NavigationContainer theme={theme}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      )}
      {user?.displayName ? (
        <SignedInContainer>
          <SignedInNavigator />
        </SignedInContainer>
      ) : null}
    </>
  );
}
