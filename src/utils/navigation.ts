import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { StackParamList } from '../types/navigation';

type ScreenNavigation = {
  getState: () => { key: string } | undefined;
  dispatch: (action: NavigationAction) => void;
};

/**
 * During an awaited save, the user can leave the screen or an alert can cover it. `target` applies
 * `action` to the caller's own route, if that still exists, instead of the one on top.
 */
function dispatchToOwnRoute(navigation: ScreenNavigation, action: NavigationAction): void {
  navigation.dispatch({ ...action, target: navigation.getState()?.key });
}

/** A container's `onUnhandledAction`. An action with a `target` is unhandled once its route has closed. */
export function logUnhandledAction(action: NavigationAction): void {
  if (__DEV__ && action.target === undefined) {
    console.error(`No navigator handled the action ${JSON.stringify(action)}`);
  }
}

/** A `screenCount` above 1 also closes the screens under the caller's. */
export function closeScreen(navigation: ScreenNavigation, screenCount = 1): void {
  dispatchToOwnRoute(navigation, StackActions.pop(screenCount));
}

export function replaceScreen<Name extends keyof StackParamList>(
  navigation: ScreenNavigation,
  name: Name,
  params: StackParamList[Name],
): void {
  dispatchToOwnRoute(navigation, StackActions.replace(name, params));
}
