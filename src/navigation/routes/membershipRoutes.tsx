import type { PathConfigMap } from '@react-navigation/native';
import { ArchiveAccountScreen } from '../../screens/memberships/ArchiveAccountScreen';
import { BillingAccountDetailScreen } from '../../screens/memberships/BillingAccountDetailScreen';
import { BillingAccountsScreen } from '../../screens/memberships/BillingAccountsScreen';
import { ClassDetailScreen } from '../../screens/memberships/ClassDetailScreen';
import { ClassesScreen } from '../../screens/memberships/ClassesScreen';
import { EditBillingAccountScreen } from '../../screens/memberships/EditBillingAccountScreen';
import { EditClassScreen } from '../../screens/memberships/EditClassScreen';
import { EmailInvitationScreen } from '../../screens/memberships/EmailInvitationScreen';
import { InvitationDetailScreen } from '../../screens/memberships/InvitationDetailScreen';
import { InvitationsScreen } from '../../screens/memberships/InvitationsScreen';
import { MembershipsScreen } from '../../screens/memberships/MembershipsScreen';
import { MembersScreen } from '../../screens/memberships/MembersScreen';
import { NewBillingAccountScreen } from '../../screens/memberships/NewBillingAccountScreen';
import { NewClassScreen } from '../../screens/memberships/NewClassScreen';
import { NewInvitationScreen } from '../../screens/memberships/NewInvitationScreen';
import { PromoteClassesScreen } from '../../screens/memberships/PromoteClassesScreen';
import { RejectedAddressesScreen } from '../../screens/memberships/RejectedAddressesScreen';
import { DeleteAccountScreen } from '../../screens/users/DeleteAccountScreen';
import type { StackParamList } from '../../types/navigation';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export const membershipLinks: PathConfigMap<StackParamList> = {
  Memberships: 'memberships',
  Members: 'staff/:section/members',
  Invitations: 'staff/:section/invitations',
  RejectedAddresses: 'staff/:section/rejected-addresses',
  InvitationDetail: 'invitations/:invitationId',
  BillingAccounts: 'staff/:section/accounts',
  BillingAccountDetail: 'staff/:section/accounts/:accountId',
  Classes: 'staff/:section/classes',
  ClassDetail: 'classes/:classId',
};

export const membershipScreens = (
  <>
    <Stack.Screen name="Memberships" component={MembershipsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Members" component={MembersScreen} getId={getRouteId} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} getId={getRouteId} />
    <Stack.Screen name="RejectedAddresses" component={RejectedAddressesScreen} getId={getRouteId} />
    <Stack.Screen name="NewInvitation" component={NewInvitationScreen} getId={getRouteId} />
    <Stack.Screen name="InvitationDetail" component={InvitationDetailScreen} getId={getRouteId} />
    <Stack.Screen name="EmailInvitation" component={EmailInvitationScreen} getId={getRouteId} />
    <Stack.Screen name="BillingAccounts" component={BillingAccountsScreen} getId={getRouteId} />
    <Stack.Screen name="NewBillingAccount" component={NewBillingAccountScreen} getId={getRouteId} />
    <Stack.Screen
      name="BillingAccountDetail"
      component={BillingAccountDetailScreen}
      getId={getRouteId}
    />
    <Stack.Screen
      name="EditBillingAccount"
      component={EditBillingAccountScreen}
      getId={getRouteId}
    />
    <Stack.Screen name="ArchiveAccount" component={ArchiveAccountScreen} getId={getRouteId} />
    <Stack.Screen name="Classes" component={ClassesScreen} getId={getRouteId} />
    <Stack.Screen name="PromoteClasses" component={PromoteClassesScreen} />
    <Stack.Screen name="NewClass" component={NewClassScreen} />
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} getId={getRouteId} />
    <Stack.Screen name="EditClass" component={EditClassScreen} getId={getRouteId} />
  </>
);
