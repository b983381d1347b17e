import { sql } from 'kysely';
import type { Membership } from './users.schemas.js';

/** The API reports the stored status "archived" as "active" with `isAccountArchived`. */
export const IS_ACCOUNT_ARCHIVED = sql<boolean>`memberships.status = 'archived'`;

export const MEMBERSHIP_STATUS = sql<Membership['status']>`
  case when ${IS_ACCOUNT_ARCHIVED} then 'active' else memberships.status end
`;
