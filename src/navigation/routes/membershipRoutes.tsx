import type { PathConfigMap } from '@react-navigation/native';
import type { Section } from '../../types/api';

export type MembershipParamList = {
  Memberships: undefined;
  DeleteAccount: undefined;
  Members: { section: Section };
  Invitations: { section: Section };
  BillingAccounts: { section: Section };
  Classes: { section: Section };
};

export const membershipLinks: PathConfigMap<MembershipParamList> = {};

export const membershipScreens = <></>;
