import { CommonActions } from '@react-navigation/native';
import type { ScreenProps } from '../../types/navigation';

type FormNavigation = ScreenProps<'RequestForm'>['navigation'];

type NextRoute = { name: 'RequestDetail'; params: { requestId: string } };

/** Removes the form and the type chooser under it, so that Back does not return to them. */
function closeForm(navigation: FormNavigation, formKey: string, nextRoutes: NextRoute[]): void {
  const state = navigation.getState();
  if (!state.routes.some(({ key }) => key === formKey)) {
    return;
  }
  const routes = [
    ...state.routes.filter(({ key, name }) => key !== formKey && name !== 'NewRequest'),
    ...nextRoutes,
  ];
  navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

/** A user who has moved to another screen during the submission stays there. */
export function openSentRequest(
  navigation: FormNavigation,
  formKey: string,
  requestId: string,
): void {
  const detailRoute: NextRoute = { name: 'RequestDetail', params: { requestId } };
  closeForm(navigation, formKey, navigation.isFocused() ? [detailRoute] : []);
}

/** Returns to the list that opened the form, or else to the Requests tab. */
export function openQueuedRequestList(navigation: FormNavigation, formKey: string): void {
  const previousRouteName = navigation.getState().routes.at(-2)?.name;
  const isAboveList = previousRouteName === 'SectionHub' || previousRouteName === 'MyReports';
  if (navigation.isFocused() && !isAboveList) {
    navigation.popTo('Tabs', { screen: 'Requests' });
  } else {
    closeForm(navigation, formKey, []);
  }
}
