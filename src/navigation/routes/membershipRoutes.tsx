import type { PathConfigMap } from '@react-navigation/native';
import { BillingAccountDetailScreen } from '../../screens/billingAccounts/BillingAccountDetailScreen';
import { BillingAccountsScreen } from '../../screens/billingAccounts/BillingAccountsScreen';
import { EditBillingAccountScreen } from '../../screens/billingAccounts/EditBillingAccountScreen';
import { NewBillingAccountScreen } from '../../screens/billingAccounts/NewBillingAccountScreen';
import { ClassDetailScreen } from '../../screens/classes/ClassDetailScreen';
import { ClassesScreen } from '../../screens/classes/ClassesScreen';
import { EditClassScreen } from '../../screens/classes/EditClassScreen';
import { NewClassScreen } from '../../screens/classes/NewClassScreen';
import { EmailInvitationScreen } from '../../screens/invitations/EmailInvitationScreen';
import { InvitationDetailScreen } from '../../screens/invitations/InvitationDetailScreen';
import { InvitationsScreen } from '../../screens/invitations/InvitationsScreen';
import { NewInvitationScreen } from '../../screens/invitations/NewInvitationScreen';
import { MembershipsScreen } from '../../screens/memberships/MembershipsScreen';
import { MembersScreen } from '../../screens/memberships/MembersScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import type { Section } from '../../types/api';
import { getRouteId } from '../getRouteId';
import { Stack } from '../Stack';

export type MembershipParamList = {
  Memberships: undefined;
  DeleteAccount: undefined;
  Members: { section: Section };
  Invitations: { section: Section };
  NewInvitation: { section: Section; accountId?: string; accountName?: string };
  InvitationDetail: { invitationId: string };
  EmailInvitation: { invitationId: string; email: string };
  BillingAccounts: { section: Section };
  NewBillingAccount: { section: Section };
  BillingAccountDetail: { section: Section; accountId: string };
  EditBillingAccount: { section: Section; accountId: string };
  Classes: { section: Section };
  NewClass: undefined;
  ClassDetail: { classId: string };
  EditClass: { classId: string };
};

export const membershipLinks: PathConfigMap<MembershipParamList> = {
  Memberships: 'memberships',
  Members: 'staff/:section/members',
  Invitations: 'staff/:section/invitations',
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
    <Stack.Screen name="Classes" component={ClassesScreen} getId={getRouteId} />
    <Stack.Screen name="NewClass" component={NewClassScreen} />
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} getId={getRouteId} />
    <Stack.Screen name="EditClass" component={EditClassScreen} getId={getRouteId} />
  </>
);
