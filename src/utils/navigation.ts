import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { StackParamList } from '../types/navigation';

// These follow an awaited action. If the user has left the screen meanwhile, goBack and replace
// would apply to whichever screen is on top, so they do nothing then.

type ScreenNavigation = {
  isFocused: () => boolean;
  goBack: () => void;
  dispatch: (action: NavigationAction) => void;
};

export function closeScreen(navigation: ScreenNavigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}

export function replaceScreen<Name extends keyof StackParamList>(
  navigation: ScreenNavigation,
  name: Name,
  params: StackParamList[Name],
): void {
  if (navigation.isFocused()) {
    navigation.dispatch(StackActions.replace(name, params));
  }
}
