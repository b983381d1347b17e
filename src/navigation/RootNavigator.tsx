import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { DisplayNameScreen } from '../screens/auth/DisplayNameScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useSessionStore } from '../stores/sessionStore';
import { SignedInContainer } from './SignedInContainer';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack } from './Stack';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator(): React.JSX.Element {
  const user = useSessionStore(state => state.user);
  const theme = useNavigationTheme();

  return (
    <>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {user?.displayName ? (
        <SignedInContainer>
          <SignedInNavigator />
        </SignedInContainer>
      ) : (
        <NavigationContainer theme={theme}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {user ? (
              <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
            ) : (
              <>
                <Stack.Screen name="Welcome" component={WelcomeScreen} />
                <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
              </>
            )}
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </>
  );
}
