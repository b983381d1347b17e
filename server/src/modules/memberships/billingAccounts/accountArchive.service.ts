import type { AuthenticatedUser } from '../../../common/access.js';
import { assertAccountNotArchived } from '../../../common/activeAccounts.js';
import { getToday } from '../../../common/dates.js';
import { ConflictError } from '../../../common/errors.js';
import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import { isForeignKeyViolation } from '../../../database/constraintViolation.js';
import type { Dependencies } from '../../../dependencies.js';
import { withdrawAccountInvitations } from '../invitations/invitations.repository.js';
import {
  lockAccountMembers,
  updateMemberships,
  type MemberRow,
} from '../members/memberships.repository.js';
import type { MembershipNotifier } from '../membershipNotifier.js';
import {
  deleteAccountRows,
  markArchived,
  markRestored,
  updateLeavingDate,
} from './accountArchive.repository.js';
import { lockManagedAccount } from './billingAccounts.access.js';
import { lockNextLeaver } from './billingAccounts.repository.js';

/**
 * Archives, restores and deletes billing accounts. The archiving methods are steps that the
 * lifecycle module runs, and return the members who lost the account's services.
 */
export class AccountArchiveService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: MembershipNotifier,
  ) {}

  /** Archives the account unless `leavingOn` is in the future. Repeating a call changes nothing. */
  async setLeavingDate(
    transaction: Transaction,
    user: AuthenticatedUser,
    accountId: string,
    leavingOn: string,
  ): Promise<MemberRow[]> {
    const account = await lockManagedAccount(transaction, user, accountId);
    if (account.isArchived && account.leavingOn === leavingOn) {
      return [];
    }
    assertAccountNotArchived(account);

    await updateLeavingDate(transaction, [accountId], leavingOn);
    if (leavingOn > getToday(this.dependencies)) {
      await this.notifier.publishArchiveChange(transaction, account.section, []);
      return [];
    }
    return this.archiveAccounts(transaction, account.section, [accountId]);
  }

  /** Archives one account whose last day has passed. Returns null when there is none. */
  async archiveNextLeaver(transaction: Transaction): Promise<MemberRow[] | null> {
    const account = await lockNextLeaver(transaction, getToday(this.dependencies));
    return account ? this.archiveAccounts(transaction, account.section, [account.id]) : null;
  }

  /** The accounts must be locked and unarchived, and have a leaving date. */
  async archiveAccounts(
    transaction: Transaction,
    section: Section,
    accountIds: string[],
  ): Promise<MemberRow[]> {
    // This waits for a code that is being redeemed, so that its membership is locked below.
    await withdrawAccountInvitations(transaction, accountIds);
    const members = await lockAccountMembers(transaction, accountIds);
    const activeMembers = members.filter(member => member.status === 'active');

    await markArchived(transaction, accountIds);
    await updateMemberships(transaction, activeMembers, { status: 'archived' });
    await this.notifier.notifyArchiveChange(transaction, 'membership_archived', activeMembers);
    await this.notifier.publishArchiveChange(transaction, section, activeMembers);
    return activeMembers;
  }

  /** Also cancels a future leaving date. */
  async restoreAccount(user: AuthenticatedUser, accountId: string): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const { section, leavingOn } = await lockManagedAccount(transaction, user, accountId);
      if (leavingOn) {
        await this.restoreAccounts(transaction, section, [accountId]);
      }
    });
  }

  /** The caller checks access. */
  async restoreAccounts(
    transaction: Transaction,
    section: Section,
    accountIds: string[],
  ): Promise<void> {
    await markRestored(transaction, accountIds);
    const members = await lockAccountMembers(transaction, accountIds);
    const archivedMembers = members.filter(member => member.isAccountArchived);
    await updateMemberships(transaction, archivedMembers, { status: 'active' });
    await this.notifier.notifyArchiveChange(transaction, 'membership_restored', archivedMembers);
    await this.notifier.publishArchiveChange(transaction, section, archivedMembers);
  }

  /** The foreign keys decide whether the account has records, so a new table needs no change here. */
  async deleteAccount(user: AuthenticatedUser, accountId: string): Promise<void> {
    try {
      await this.dependencies.db.transaction().execute(async transaction => {
        const { section } = await lockManagedAccount(transaction, user, accountId);
        await deleteAccountRows(transaction, accountId);
        await this.notifier.publishArchiveChange(transaction, section, []);
      });
    } catch (error) {
      if (isForeignKeyViolation(error)) {
        const message = `A membership or another record references billing account ${accountId}`;
        throw new ConflictError('account_has_records', message);
      }
      throw error;
    }
  }
}
