import {
  assertStaff,
  type ActiveMembership,
  type AuthenticatedUser,
} from '../../../common/access.js';
import { splitIntoBatches } from '../../../common/collections.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { MembershipRole } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import { groupByFamily, joinIntoBatches } from './families.js';
import { canReviewMember, canRevokeMember } from './memberships.access.js';
import {
  countMembers,
  listAccountPayers,
  listMemberPage,
  listUserIdsByRole,
  lockActiveMembershipRows,
  type AccountMember,
  type MemberRow,
} from './memberships.repository.js';
import {
  memberCursorSchema,
  type ListMembersQuery,
  type Member,
  type MemberTotals,
} from './memberships.schemas.js';

/** Bounds how long reading one result occupies the event loop. */
const ACCOUNTS_PER_QUERY = 2000;

function toMember(row: MemberRow, user: AuthenticatedUser): Member {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    approvedAt: row.approvedAt?.toISOString() ?? null,
    canReview: row.status === 'pending' && canReviewMember(user, row),
    canRevoke: row.status === 'active' && canRevokeMember(user, row),
  };
}

export class MembershipService {
  constructor(private readonly dependencies: Dependencies) {}

  async listMembers(user: AuthenticatedUser, query: ListMembersQuery): Promise<Page<Member>> {
    assertStaff(user, query.section);
    const rows = await listMemberPage(this.dependencies.db, {
      ...query,
      cursor: decodeCursor(query.cursor, memberCursorSchema),
      limit: query.limit + 1,
    });
    const members = rows.map(row => toMember(row, user));
    return createPage(members, query.limit, ({ createdAt, id }) => ({ createdAt, id }));
  }

  getTotals(user: AuthenticatedUser, section: Section): Promise<MemberTotals> {
    assertStaff(user, section);
    return countMembers(this.dependencies.db, section);
  }

  /** Lists the members who get messages about money and contracts. The caller checks access. */
  listAccountPayers(db: Database, billingAccountIds: string[]): Promise<AccountMember[]> {
    return listAccountPayers(db, billingAccountIds);
  }

  /**
   * Splits `items` so that all those of one user are in one batch, and a message per batch is one
   * message per user. Only a batch of a single family can exceed `batchSize`.
   */
  async splitByFamily<Item extends { billingAccountId: string }>(
    db: Database,
    items: Item[],
    batchSize: number,
  ): Promise<Item[][]> {
    const accountIds = new Set(items.map(item => item.billingAccountId));
    const members: AccountMember[] = [];
    for (const ids of splitIntoBatches([...accountIds], ACCOUNTS_PER_QUERY)) {
      members.push(...(await listAccountPayers(db, ids)));
    }
    return joinIntoBatches(await groupByFamily(items, members), batchSize);
  }

  /** The lock delays a concurrent revocation until `transaction` ends. */
  lockActiveMemberships(transaction: Transaction, userId: string): Promise<ActiveMembership[]> {
    return lockActiveMembershipRows(transaction, userId);
  }

  /** Lists each user once. An admin counts as a manager. The caller checks access. */
  listSectionUserIds(
    db: Database,
    section: Section,
    roles: readonly MembershipRole[],
  ): Promise<string[]> {
    return listUserIdsByRole(db, { section, roles, includesAdmins: roles.includes('manager') });
  }

  /** Lists the users for whom `isStaff` is true. The caller checks access. */
  listStaffIds(db: Database, section: Section): Promise<string[]> {
    return this.listSectionUserIds(db, section, ['staff', 'manager']);
  }
}
