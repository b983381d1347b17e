import { splitIntoBatches } from '../../../common/collections.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { BillingAccount } from '../../memberships/billingAccounts.schemas.js';
import type { AccountContact } from '../../memberships/invitations.schemas.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import {
  collectErrors,
  RECORDS_PER_STEP,
  type Importer,
  type ImportPlan,
  type ImportSource,
} from '../importer.js';
import { PREVIEW_MAX_RECORD_COUNT } from '../imports.limits.js';
import type { ImportRecord } from '../imports.schemas.js';
import { createRowReaders } from '../spreadsheet/rowReader.js';
import { hasSameNameAndClass, readAccounts, type FileAccount } from './accountRows.js';

type AccountMatch = { draft: FileAccount; storedAccount: BillingAccount | undefined };

/** An empty cell or an absent column keeps the stored class or emails. */
function matchAccount(
  account: FileAccount,
  storedAccount: BillingAccount | undefined,
): AccountMatch {
  if (!storedAccount) {
    return { draft: account, storedAccount };
  }
  const className = account.className ?? storedAccount.className;
  const { contactEmails } = account.contactEmails.length > 0 ? account : storedAccount;
  return { draft: { ...account, className, contactEmails }, storedAccount };
}

function isUnchanged({ draft, storedAccount }: AccountMatch): boolean {
  return (
    storedAccount !== undefined &&
    hasSameNameAndClass(draft, storedAccount) &&
    draft.contactEmails.toSorted().join() === storedAccount.contactEmails.toSorted().join()
  );
}

function isRenamed({ draft, storedAccount }: AccountMatch): boolean {
  return storedAccount !== undefined && storedAccount.name !== draft.name;
}

function toRecords(matches: AccountMatch[]): ImportRecord[] {
  return matches.slice(0, PREVIEW_MAX_RECORD_COUNT).map(({ draft, storedAccount }) => ({
    rowNumber: draft.rowNumber,
    accountName: draft.name,
    previousName: isRenamed({ draft, storedAccount }) ? storedAccount?.name : undefined,
    details: [draft.externalId, draft.className, ...draft.contactEmails].filter(
      text => text !== null,
    ),
  }));
}

function toContacts(billingAccountId: string, emails: string[]): AccountContact[] {
  return emails.map(email => ({ billingAccountId, email }));
}

export class AccountImporter implements Importer {
  constructor(private readonly services: MembershipServices) {}

  async createPlan(db: Database, source: ImportSource): Promise<ImportPlan> {
    const readers = createRowReaders(source.table);
    const accounts = readAccounts(readers);
    const storedAccounts = await this.services.billingAccountService.listByExternalIds(
      db,
      source.section,
      accounts.map(account => account.externalId),
    );
    const storedAccountsById = new Map(
      storedAccounts.map(account => [account.externalId, account]),
    );
    const matches = accounts.map(account =>
      matchAccount(account, storedAccountsById.get(account.externalId)),
    );
    const unchangedMatches = matches.filter(isUnchanged);
    // A new name can mean a mistyped ID that belongs to someone else, so these are listed first.
    const renamedMatches = matches.filter(isRenamed);
    const otherMatches = matches.filter(match => !isUnchanged(match) && !isRenamed(match));

    const report = {
      ...collectErrors(readers),
      newCount: accounts.length - storedAccounts.length,
      updatedCount: storedAccounts.length - unchangedMatches.length,
      duplicateCount: unchangedMatches.length,
      invitationCount: await this.countInvitations(db, matches),
      pastDueCount: 0,
      totalAmount: null,
      records: toRecords([...renamedMatches, ...otherMatches]),
      duplicates: toRecords(unchangedMatches),
      changedAmountRowNumbers: [],
      renamedRowNumbers: renamedMatches.map(match => match.draft.rowNumber),
    };
    return {
      preview: { questions: [], report },
      // Unchanged accounts are included, because a contact's invitation may have expired unused.
      steps: splitIntoBatches(
        matches.map(match => match.draft),
        RECORDS_PER_STEP,
      ).map(drafts => transaction => this.saveAccounts(transaction, source, drafts)),
    };
  }

  private async countInvitations(db: Database, matches: AccountMatch[]): Promise<number> {
    const newAccountEmails = matches.flatMap(({ draft, storedAccount }) =>
      storedAccount ? [] : draft.contactEmails,
    );
    const uninvitedContacts = await this.services.invitationService.filterUninvitedContacts(
      db,
      matches.flatMap(({ draft, storedAccount }) =>
        storedAccount ? toContacts(storedAccount.id, draft.contactEmails) : [],
      ),
    );
    return newAccountEmails.length + uninvitedContacts.length;
  }

  private async saveAccounts(
    transaction: Transaction,
    { section, createdBy }: ImportSource,
    drafts: FileAccount[],
  ): Promise<void> {
    const { billingAccountService, invitationService } = this.services;
    const accounts = await billingAccountService.upsertAccounts(transaction, section, drafts);
    const contacts = accounts.flatMap(account => toContacts(account.id, account.contactEmails));
    await invitationService.inviteContacts(transaction, {
      inviterId: createdBy,
      section,
      contacts,
    });
  }
}
