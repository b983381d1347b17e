import type { BillingAccount } from '../../memberships/billingAccounts/billingAccounts.schemas.js';
import type { DecisionList } from '../decisions.js';
import type { AccountChange, DecisionKind, ImportRecord } from '../imports.schemas.js';
import { describeAccount, type AccountIndex } from './accountIndex.js';
import type { FileAccount } from './accountRows.js';

export type AccountMatch = {
  outcome: 'new' | 'changed' | 'unchanged' | 'likely_duplicate';
  /** The account as it would be stored. */
  draft: FileAccount;
  storedAccount?: BillingAccount;
  changes?: AccountChange[];
  /** The addresses that get an invitation, unless they already have one. */
  invitedEmails: string[];
};

function listChanges(storedAccount: BillingAccount, draft: FileAccount): AccountChange[] {
  const { name, className, contactEmails } = storedAccount;
  const changes: AccountChange[] = [];
  if (draft.name !== name) {
    changes.push({ field: 'name', oldValue: name, newValue: draft.name });
  }
  if (draft.className?.toLowerCase() !== className?.toLowerCase()) {
    changes.push({ field: 'className', oldValue: className, newValue: draft.className });
  }
  for (const newValue of draft.contactEmails.filter(email => !contactEmails.includes(email))) {
    changes.push({ field: 'email', oldValue: null, newValue });
  }
  for (const oldValue of contactEmails.filter(email => !draft.contactEmails.includes(email))) {
    changes.push({ field: 'email', oldValue, newValue: null });
  }
  return changes;
}

function toDecisionRecord(account: FileAccount): ImportRecord {
  const { name, details } = describeAccount(account);
  return { rowNumber: account.rowNumber, accountName: name, details };
}

/** Compares the accounts of one file with the stored ones. */
export class AccountMatcher {
  constructor(
    private readonly storedAccounts: AccountIndex,
    private readonly fileAccountsByIdKey: Map<string, FileAccount[]>,
    private readonly decisions: DecisionList,
  ) {}

  matchAccount(account: FileAccount): AccountMatch {
    const storedAccount = this.storedAccounts.findById(account.externalId);
    if (storedAccount) {
      return this.updateAccount(storedAccount, account);
    }
    const similarity = this.findSimilarAccount(account);
    const action =
      similarity &&
      this.decisions.addDecision(similarity.kind, {
        record: toDecisionRecord(account),
        similarRecord: describeAccount(similarity.account),
      });
    if (action === 'skip') {
      return { outcome: 'likely_duplicate', draft: account, invitedEmails: [] };
    }
    const [similarAccount] = this.storedAccounts.listByIdKey(account.idKey);
    if (action === 'merge' && similarAccount) {
      return this.updateAccount(similarAccount, account);
    }
    return { outcome: 'new', draft: account, invitedEmails: account.contactEmails };
  }

  private findSimilarAccount(
    account: FileAccount,
  ): { kind: DecisionKind; account: BillingAccount | FileAccount } | undefined {
    const otherRow = this.fileAccountsByIdKey
      .get(account.idKey)
      ?.find(
        ({ rowNumber, externalId }) =>
          rowNumber < account.rowNumber || this.storedAccounts.findById(externalId),
      );
    if (otherRow) {
      return { kind: 'repeated_id', account: otherRow };
    }
    const [similarAccount] = this.storedAccounts.listByIdKey(account.idKey);
    if (similarAccount) {
      return { kind: 'similar_id', account: similarAccount };
    }
    const sameNameAccount = this.storedAccounts.findByName(account);
    return sameNameAccount && { kind: 'same_name', account: sameNameAccount };
  }

  /** An empty cell or an absent column keeps the stored class or emails. */
  private updateAccount(storedAccount: BillingAccount, account: FileAccount): AccountMatch {
    const { contactEmails: invitedEmails } =
      account.contactEmails.length > 0 ? account : storedAccount;
    const record = toDecisionRecord(account);
    const { isArchived } = storedAccount;
    if (isArchived && this.decisions.addDecision('archived_account', { record }) === 'skip') {
      return { outcome: 'unchanged', draft: account, invitedEmails: [] };
    }
    const keptEmails = storedAccount.contactEmails
      .filter(email => !invitedEmails.includes(email))
      .filter(email => this.decisions.addDecision('omitted_email', { record, email }) === 'skip');
    const draft = {
      ...account,
      externalId: storedAccount.externalId,
      className: account.className ?? storedAccount.className,
      contactEmails: [...invitedEmails, ...keptEmails],
    };
    const changes = listChanges(storedAccount, draft);
    const outcome = isArchived || changes.length > 0 ? 'changed' : 'unchanged';
    return { outcome, draft, storedAccount, changes, invitedEmails };
  }
}
