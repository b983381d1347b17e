import {
  getPayerAccountIds,
  hasSectionAccess,
  isManager,
  isPayer,
  isStaff,
  type AuthenticatedUser,
} from '../../common/access.js';
import { sectionSchema, type Section } from '../../common/schemas.js';

/**
 * "section" is every role in a section, and the payers of its archived accounts. "staff" includes its
 * managers, and all three include admins. "account" is the payers of one billing account.
 */
export type PushAudience =
  'everyone' | `${'section' | 'staff' | 'managers'}:${Section}` | `account:${string}`;

export function listAudiences(user: AuthenticatedUser): PushAudience[] {
  const audiences: PushAudience[] = ['everyone'];
  for (const section of sectionSchema.options) {
    if (hasSectionAccess(user, section) || isPayer(user, section)) {
      audiences.push(`section:${section}`);
    }
    if (isStaff(user, section)) {
      audiences.push(`staff:${section}`);
    }
    if (isManager(user, section)) {
      audiences.push(`managers:${section}`);
    }
  }
  for (const billingAccountId of getPayerAccountIds(user, {})) {
    audiences.push(`account:${billingAccountId}`);
  }
  return audiences;
}
