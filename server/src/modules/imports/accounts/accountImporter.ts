import { groupBy, mapInBatches, splitIntoBatches } from '../../../common/collections.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { AccountContact } from '../../memberships/invitations/invitations.schemas.js';
import { MEMBERSHIP_LIMITS } from '../../memberships/memberships.limits.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import { RECORDS_PER_STEP, type ImportContext, type RecordPlan } from '../importer.js';
import { PREVIEW_MAX_CHANGE_COUNT, PREVIEW_MAX_RECORD_COUNT } from '../imports.limits.js';
import type { ImportRecord, RowError } from '../imports.schemas.js';
import { describeAccount, loadAccountIndex } from './accountIndex.js';
import { AccountMatcher, type AccountMatch } from './accountMatching.js';
import type { FileAccount } from './accountRows.js';

function isRenamed({ draft, storedAccount }: AccountMatch): boolean {
  return storedAccount !== undefined && storedAccount.name !== draft.name;
}

function toRecords(matches: AccountMatch[], maxCount: number): ImportRecord[] {
  return matches.slice(0, maxCount).map(match => ({
    rowNumber: match.draft.rowNumber,
    accountName: match.draft.name,
    previousName: isRenamed(match) ? match.storedAccount?.name : undefined,
    details: [...describeAccount(match.draft).details, ...match.draft.contactEmails],
    changes: match.changes,
  }));
}

/** The file's addresses and the stored ones that are kept can exceed the limit together. */
function listEmailCountErrors(matches: AccountMatch[]): RowError[] {
  const limit = MEMBERSHIP_LIMITS.contactEmailMaxCount;
  return matches
    .filter(({ draft }) => draft.contactEmails.length > limit)
    .map(({ draft }) => ({
      rowNumber: draft.rowNumber,
      cell: null,
      code: 'too_many_emails',
      limit,
    }));
}

function toContacts(billingAccountId: string | undefined, emails: string[]): AccountContact[] {
  return billingAccountId ? emails.map(email => ({ billingAccountId, email })) : [];
}

export class AccountImporter {
  constructor(private readonly services: MembershipServices) {}

  async createPlan(context: ImportContext, accounts: FileAccount[]): Promise<RecordPlan> {
    const matches = await this.matchAccounts(context, accounts);
    const listMatches = (outcome: AccountMatch['outcome']): AccountMatch[] =>
      matches.filter(match => match.outcome === outcome);
    const newMatches = listMatches('new');
    const changedMatches = listMatches('changed');
    const likelyDuplicates = listMatches('likely_duplicate');
    const duplicates = [...listMatches('unchanged'), ...likelyDuplicates];
    // A new name can mean a mistyped ID that belongs to someone else, so these are listed first.
    const renamedMatches = changedMatches.filter(isRenamed);
    const otherChangedMatches = changedMatches.filter(match => !isRenamed(match));
    // Unchanged accounts are included, because a contact's invitation may have expired unused.
    const batches = splitIntoBatches(matches, RECORDS_PER_STEP);

    return {
      report: {
        newCount: newMatches.length,
        updatedCount: changedMatches.length,
        duplicateCount: duplicates.length,
        likelyDuplicateCount: likelyDuplicates.length,
        invitationCount:
          newMatches.flatMap(match => match.invitedEmails).length +
          (await this.countUninvitedContacts(context.db, batches)),
        pastDueCount: 0,
        totalAmount: null,
        records: [
          ...toRecords([...renamedMatches, ...otherChangedMatches], PREVIEW_MAX_CHANGE_COUNT),
          ...toRecords(newMatches, PREVIEW_MAX_RECORD_COUNT),
        ],
        duplicates: toRecords(duplicates, PREVIEW_MAX_RECORD_COUNT),
        changedAmountRowNumbers: [],
        renamedRowNumbers: renamedMatches.map(match => match.draft.rowNumber),
      },
      errors: listEmailCountErrors(changedMatches),
      steps: batches.map(batch => transaction => this.saveAccounts(transaction, context, batch)),
    };
  }

  private async matchAccounts(
    context: ImportContext,
    accounts: FileAccount[],
  ): Promise<AccountMatch[]> {
    const externalIds = accounts.map(account => account.externalId);
    const matcher = new AccountMatcher(
      await loadAccountIndex(this.services.billingAccountService, context, externalIds),
      groupBy(accounts, account => account.idKey),
      context.decisions,
    );
    return mapInBatches(accounts, account => matcher.matchAccount(account));
  }

  /** Counts the contacts of stored accounts that need an invitation. */
  private async countUninvitedContacts(db: Database, batches: AccountMatch[][]): Promise<number> {
    let contactCount = 0;
    for (const batch of batches) {
      const contacts = await this.services.invitationService.filterUninvitedContacts(
        db,
        batch.flatMap(match => toContacts(match.storedAccount?.id, match.invitedEmails)),
      );
      contactCount += contacts.length;
    }
    return contactCount;
  }

  private async saveAccounts(
    transaction: Transaction,
    { section, createdBy: inviterId }: ImportContext,
    matches: AccountMatch[],
  ): Promise<void> {
    const { accountArchiveService, billingAccountService, invitationService } = this.services;
    const restoredIds = matches.flatMap(({ storedAccount }) =>
      storedAccount?.isArchived ? storedAccount.id : [],
    );
    if (restoredIds.length > 0) {
      await accountArchiveService.restoreAccounts(transaction, section, restoredIds);
    }
    const drafts = matches
      .filter(({ outcome }) => outcome === 'new' || outcome === 'changed')
      .map(match => match.draft);
    const savedAccounts = await billingAccountService.upsertAccounts(transaction, section, drafts);
    const savedIds = new Map(savedAccounts.map(({ externalId, id }) => [externalId, id]));
    const contacts = matches.flatMap(({ draft, storedAccount, invitedEmails }) =>
      toContacts(storedAccount?.id ?? savedIds.get(draft.externalId), invitedEmails),
    );
    await invitationService.inviteContacts(transaction, { inviterId, section, contacts });
  }
}
