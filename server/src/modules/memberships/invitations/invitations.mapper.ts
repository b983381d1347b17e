import { formatInvitationCode } from './invitationCodes.js';
import type { InvitationRow } from './invitations.repository.js';
import type { Invitation } from './invitations.schemas.js';

export function getInvitationStatus(row: InvitationRow, now: Date): Invitation['status'] {
  return row.status === 'open' && row.expiresAt <= now ? 'expired' : row.status;
}

export function toInvitation(row: InvitationRow, now: Date): Invitation {
  const { createdBy, ...fields } = row;
  return {
    ...fields,
    code: formatInvitationCode(row.code),
    status: getInvitationStatus(row, now),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}
