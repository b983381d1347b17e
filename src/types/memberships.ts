import type { QueryParams, RequestBody, Schemas } from './api';

export type BillingAccount = Schemas['BillingAccount'];
export type ClassPromotion = Schemas['ClassPromotion'];
export type ClassPromotionPlan = Schemas['ClassPromotionPlan'];
export type Invitation = Schemas['Invitation'];
export type InvitationOptions = Schemas['InvitationOptions'];
export type InvitationRole = Schemas['InvitationRole'];
export type Member = Schemas['Member'];
export type MemberTotals = Schemas['MemberTotals'];
export type SchoolClass = Schemas['SchoolClass'];

export type BillingAccountFilter = QueryParams<'listBillingAccounts'>;
export type ClassFilter = QueryParams<'listClasses'>;
export type InvitationFilter = QueryParams<'listInvitations'>;
export type MemberFilter = QueryParams<'listMembers'>;

export type BillingAccountFields = Omit<RequestBody<'updateBillingAccount'>, 'version'>;
export type ClassFields = Omit<RequestBody<'updateClass'>, 'version'>;
export type ClassPromotionFields = Omit<RequestBody<'promoteClasses'>, 'clientId'>;
export type InvitationFields = Omit<RequestBody<'createInvitation'>, 'clientId'>;

export type ReviewAction = 'approve' | 'reject';
export type MembershipAction = ReviewAction | 'revoke';

export type BillingAccountValues = {
  name: string;
  externalId: string;
  classId: string;
  propertyId: string;
  contactEmails: string[];
  billingAddress: string;
  taxId: string;
};
