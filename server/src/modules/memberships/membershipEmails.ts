import type { Email } from '../../adapters/mailer.js';
import { formatDate, getLocalDate } from '../../common/dates.js';
import type { Section } from '../../common/schemas.js';
import type { Config } from '../../config.js';
import { formatInvitationCode } from './invitations/invitationCodes.js';
import type { InsertedInvitation } from './invitations/invitations.repository.js';
import type { MemberRow } from './members/memberships.repository.js';

type EmailContent = Omit<Email, 'to'>;

const SECTION_NAMES: Record<Section, string> = {
  school: 'School',
  apartment: 'Apartment',
  office: 'Office',
  expert: 'Expert',
  city: 'City',
};

/** Names what a membership gives access to: "Mia Novak", or "School services". */
export function getScopeName(scope: Pick<MemberRow, 'section' | 'billingAccountName'>): string {
  return scope.billingAccountName ?? `${SECTION_NAMES[scope.section]} services`;
}

/** Never a contact detail, because the account's other members read it. */
export function getMemberName(member: MemberRow): string {
  return member.displayName ?? 'A new member';
}

export function composeInvitationEmail(
  invitation: InsertedInvitation,
  { OPERATOR_NAME, TIME_ZONE }: Config,
): EmailContent {
  const scopeName = getScopeName(invitation);
  const expiryDate = formatDate(getLocalDate(invitation.expiresAt, TIME_ZONE));
  return {
    subject: `Your Quadra invitation for ${scopeName}`,
    text: [
      `${OPERATOR_NAME} invites you to use the Quadra app for ${scopeName}.`,
      `Your invitation code: ${formatInvitationCode(invitation.code)}`,
      'Sign in to the app with this email address, open Settings, then Memberships, and enter the code. Staff will then approve your membership.',
      `The code works once and expires on ${expiryDate}. If you did not expect it, ignore this email.`,
    ].join('\n\n'),
  };
}

export function composeApprovalEmail(member: MemberRow, { OPERATOR_NAME }: Config): EmailContent {
  return {
    subject: 'Your Quadra membership is approved',
    text: `${OPERATOR_NAME} approved your membership for ${getScopeName(member)}. Open the Quadra app to get started.`,
  };
}

export function composeMemberJoinedEmail(
  member: MemberRow,
  { OPERATOR_NAME }: Config,
): EmailContent {
  const scopeName = getScopeName(member);
  const access = member.canViewBilling ? 'see and pay the invoices' : 'use the services';
  return {
    subject: `Someone new has access for ${scopeName}`,
    text: `${getMemberName(member)} can now ${access} for ${scopeName} in Quadra. If you do not know this person, tell ${OPERATOR_NAME}.`,
  };
}
