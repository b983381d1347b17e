import { isAccountActive } from '../../../common/activeAccounts.js';
import { groupBy, mapInBatches } from '../../../common/collections.js';
import { getToday } from '../../../common/dates.js';
import { sumAmounts } from '../../../common/money.js';
import type { Dependencies } from '../../../dependencies.js';
import type { BillingServices } from '../../billing/billing.module.js';
import type { BillingAccount } from '../../memberships/billingAccounts/billingAccounts.schemas.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import { describeAccount, loadAccountIndex } from '../accounts/accountIndex.js';
import type { DecisionList } from '../decisions.js';
import { createNameKey } from '../formats/textKeys.js';
import {
  RECORDS_PER_STEP,
  sortByRow,
  type ImportContext,
  type ImportStep,
  type RecordPlan,
} from '../importer.js';
import { PREVIEW_MAX_RECORD_COUNT } from '../imports.limits.js';
import type { ImportRecord, RowError } from '../imports.schemas.js';
import { getSimilarDateRange, InvoiceMatcher } from './invoiceMatching.js';
import type { AccountReference, FileInvoice, FileInvoices } from './invoiceRows.js';

type AccountInvoice = FileInvoice & { billingAccountId: string; account: BillingAccount };

type Outcome =
  'new' | 'duplicate' | 'changed_amount' | 'likely_duplicate' | 'unknown_account' | 'after_leaving';
type CheckedInvoice = AccountInvoice & { outcome: Outcome };

function toRecord({ rowNumber, account, title, dueDate, amount }: AccountInvoice): ImportRecord {
  return { rowNumber, accountName: account.name, details: [title], dueDate, amount };
}

function toRecords(invoices: AccountInvoice[]): ImportRecord[] {
  return invoices.slice(0, PREVIEW_MAX_RECORD_COUNT).map(toRecord);
}

/** An ID such as 701 is billed to the account 0701 only when the manager confirms it. */
function isAccountConfirmed(invoice: AccountInvoice, decisions: DecisionList): boolean {
  if (invoice.externalId === invoice.account.externalId) {
    return true;
  }
  const action = decisions.addDecision('similar_account', {
    record: { ...toRecord(invoice), accountName: invoice.externalId },
    similarRecord: describeAccount(invoice.account),
  });
  return action === 'apply';
}

/** An account that has left by the due date is billed only when the manager confirms it. */
function isBillable(invoice: AccountInvoice, decisions: DecisionList): boolean {
  return (
    isAccountActive(invoice.account, invoice.dueDate) ||
    decisions.addDecision('after_leaving', { record: toRecord(invoice) }) === 'apply'
  );
}

function getOutcome(
  invoice: AccountInvoice,
  matcher: InvoiceMatcher,
  decisions: DecisionList,
): Outcome {
  const duplicate = matcher.findDuplicate(invoice);
  if (duplicate) {
    return duplicate.amount === invoice.amount ? 'duplicate' : 'changed_amount';
  }
  if (!isAccountConfirmed(invoice, decisions)) {
    return 'unknown_account';
  }
  if (!isBillable(invoice, decisions)) {
    return 'after_leaving';
  }
  const similarity = matcher.findSimilarInvoice(invoice);
  if (!similarity) {
    return 'new';
  }
  const { title, number, dueDate, amount, voidReason } = similarity.invoice;
  const action = decisions.addDecision(similarity.kind, {
    record: toRecord(invoice),
    similarRecord: {
      name: title,
      details: [number],
      dueDate,
      amount,
      voidReason: voidReason ?? undefined,
    },
  });
  return action === 'apply' ? 'new' : 'likely_duplicate';
}

function toUnknownAccountErrors({ rowNumbers, cell }: AccountReference): RowError[] {
  return rowNumbers.map(rowNumber => ({ rowNumber, cell, code: 'unknown_account' }));
}

export class InvoiceImporter {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: BillingServices & MembershipServices,
  ) {}

  async createPlan(context: ImportContext, file: FileInvoices): Promise<RecordPlan> {
    const accounts = await this.findAccounts(context, file.accountReferences);
    const nameErrors = await this.listNameErrors(context, file.accountReferences, accounts);
    const batches = await this.checkInvoices(context, file.invoices, accounts);
    const invoices = sortByRow(batches.flat());
    const listInvoices = (outcome: Outcome): CheckedInvoice[] =>
      invoices.filter(invoice => invoice.outcome === outcome);
    const newInvoices = listInvoices('new');
    const changedInvoices = listInvoices('changed_amount');
    const likelyDuplicates = listInvoices('likely_duplicate');
    const duplicates = [...changedInvoices, ...listInvoices('duplicate'), ...likelyDuplicates];
    const unconfirmedIds = new Set(listInvoices('unknown_account').map(item => item.externalId));
    const today = getToday(this.dependencies);

    return {
      report: {
        newCount: newInvoices.length,
        updatedCount: 0,
        duplicateCount: duplicates.length,
        likelyDuplicateCount: likelyDuplicates.length,
        invitationCount: 0,
        pastDueCount: newInvoices.filter(invoice => invoice.dueDate < today).length,
        totalAmount: sumAmounts(newInvoices.map(invoice => invoice.amount)),
        records: toRecords(newInvoices),
        duplicates: toRecords(duplicates),
        changedAmountRowNumbers: changedInvoices.map(invoice => invoice.rowNumber),
        renamedRowNumbers: [],
      },
      errors: file.accountReferences
        .filter(({ externalId }) => !accounts.get(externalId) || unconfirmedIds.has(externalId))
        .flatMap(toUnknownAccountErrors)
        .concat(nameErrors),
      steps: batches
        .map(batch => sortByRow(batch.filter(invoice => invoice.outcome === 'new')))
        .filter(drafts => drafts.length > 0)
        .map(drafts => this.createStep(context, drafts)),
    };
  }

  /** Maps each ID to its account. An unknown ID maps to a similar one, if that is the only reading. */
  private async findAccounts(
    context: ImportContext,
    references: AccountReference[],
  ): Promise<Map<string, BillingAccount | undefined>> {
    const externalIds = references.map(reference => reference.externalId);
    const index = await loadAccountIndex(this.services.billingAccountService, context, externalIds);
    const referencesByIdKey = groupBy(references, reference => reference.idKey);
    return new Map(
      references.map(({ externalId, idKey }) => {
        const similarAccounts = index.listByIdKey(idKey);
        const isUnambiguous =
          similarAccounts.length === 1 && referencesByIdKey.get(idKey)?.length === 1;
        const similarAccount = isUnambiguous ? similarAccounts[0] : undefined;
        return [externalId, index.findById(externalId) ?? similarAccount];
      }),
    );
  }

  /** Another account's name beside an ID shows that one of them is wrong. A nickname does not. */
  private async listNameErrors(
    { db, section }: ImportContext,
    references: AccountReference[],
    accounts: Map<string, BillingAccount | undefined>,
  ): Promise<RowError[]> {
    const differingNames = references.flatMap(({ externalId, names }) => {
      const account = accounts.get(externalId);
      if (!account || names.length === 0) {
        return [];
      }
      const accountNameKey = createNameKey(account.name);
      return names.filter(({ nameKey }) => nameKey !== accountNameKey);
    });
    if (differingNames.length === 0) {
      return [];
    }
    const allAccounts = await this.services.billingAccountService.listSectionAccounts(db, section);
    const nameKeys = new Set(await mapInBatches(allAccounts, ({ name }) => createNameKey(name)));
    return differingNames
      .filter(({ nameKey }) => nameKeys.has(nameKey))
      .map(({ rowNumber, cell }) => ({ rowNumber, cell, code: 'name_mismatch' }));
  }

  /** A batch holds all of a parent's invoices, so each parent gets one notification and one email. */
  private async checkInvoices(
    { db, decisions }: ImportContext,
    fileInvoices: FileInvoice[],
    accounts: Map<string, BillingAccount | undefined>,
  ): Promise<CheckedInvoice[][]> {
    const { invoiceCreationService, membershipService } = this.services;
    const invoices = await mapInBatches(fileInvoices, invoice => {
      const account = accounts.get(invoice.externalId);
      return account ? [{ ...invoice, billingAccountId: account.id, account }] : [];
    });
    const batches = await membershipService.splitByFamily(db, invoices.flat(), RECORDS_PER_STEP);

    const checkedBatches: CheckedInvoice[][] = [];
    for (const batch of batches) {
      const issuedInvoices = await invoiceCreationService.listIssuedInvoices(db, {
        billingAccountIds: [...new Set(batch.map(invoice => invoice.billingAccountId))],
        ...getSimilarDateRange(batch),
      });
      const matcher = new InvoiceMatcher(issuedInvoices, batch);
      const checkedInvoices = await mapInBatches(batch, invoice => ({
        ...invoice,
        outcome: getOutcome(invoice, matcher, decisions),
      }));
      checkedBatches.push(checkedInvoices);
    }
    return checkedBatches;
  }

  private createStep(context: ImportContext, drafts: AccountInvoice[]): ImportStep {
    return transaction =>
      this.services.invoiceCreationService.createInvoices(transaction, {
        section: context.section,
        issuerId: context.createdBy,
        batch: { id: context.importId, kind: 'import', name: context.fileName },
        drafts,
      });
  }
}
