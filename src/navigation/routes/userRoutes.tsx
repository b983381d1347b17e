import type { PathConfigMap } from '@react-navigation/native';
import { SignedInPhonesScreen } from '../../screens/auth/SignedInPhonesScreen';
import { ChangeEmailScreen } from '../../screens/users/ChangeEmailScreen';
import { ConfirmEmailScreen } from '../../screens/users/ConfirmEmailScreen';
import { DeleteGuestDataScreen } from '../../screens/users/DeleteGuestDataScreen';
import { EditNameScreen } from '../../screens/users/EditNameScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const userLinks: PathConfigMap<StackParamList> = {
  EditName: 'settings/name',
  ChangeEmail: 'settings/email',
  SignedInPhones: 'settings/phones',
};

export const userScreens = (
  <>
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} getId={getRouteId} />
    <Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
    <Stack.Screen name="DeleteGuestData" component={DeleteGuestDataScreen} />
  </>
);
