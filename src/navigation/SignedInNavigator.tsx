import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { clearDeferredLink, useDeferredLinkStore } from '../stores/deferredLinkStore';
import { featureScreens } from './featureScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator(): React.JSX.Element {
  const linkTo = useLinkTo();
  const deferredPath = useDeferredLinkStore(state => state.path);

  useEffect(() => {
    if (deferredPath) {
      clearDeferredLink();
      linkTo(deferredPath);
    }
  }, [deferredPath, linkTo]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {featureScreens}
    </Stack.Navigator>
  );
}
