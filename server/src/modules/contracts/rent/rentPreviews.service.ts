import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { addDays, getToday } from '../../../common/dates.js';
import { fromCents } from '../../../common/money.js';
import type { Dependencies } from '../../../dependencies.js';
import { getManagedAccount } from '../../billing/accounts/accounts.access.js';
import type { SavePreview } from '../../billing/issuing/issuing.schemas.js';
import { getVisibleContract } from '../contracts.access.js';
import type { ContractRow } from '../contracts.repository.js';
import {
  findLeavingDate,
  listRentInvoices,
  listTenantContracts,
  type RentInvoiceRow,
} from './rent.repository.js';
import type { PreviewTermBody, RentFields } from './rent.schemas.js';
import {
  getExcessCents,
  getLastIssuableDueDate,
  getRentPeriod,
  listMonthsToIssue,
} from './rentPeriods.js';
import { createRent } from './rentRules.js';

type ContractChange = { current: ContractRow; changed: ContractRow };

function clampDate(date: string, maxDate: string | null): string {
  return maxDate !== null && maxDate < date ? maxDate : date;
}

function getShortfallCents(contract: ContractRow, invoice: RentInvoiceRow): bigint {
  const excessCents = getExcessCents(contract, invoice);
  return excessCents < 0n ? -excessCents : 0n;
}

function listUnderbilledMonths(
  { current, changed }: ContractChange,
  invoices: RentInvoiceRow[],
): { month: string; amount: string }[] {
  return invoices.flatMap(invoice => {
    const cents = getShortfallCents(changed, invoice) - getShortfallCents(current, invoice);
    return cents > 0n ? { month: invoice.month, amount: fromCents(cents) } : [];
  });
}

function listImmediateIssues(
  contract: ContractRow,
  invoices: RentInvoiceRow[],
  today: string,
): SavePreview['immediateIssues'] {
  const { rent } = contract;
  if (!rent) {
    return [];
  }
  const lastDueDate = getLastIssuableDueDate(today);
  return listMonthsToIssue(contract, rent, invoices)
    .map(month => getRentPeriod(contract, rent, month))
    .filter(period => period.dueDate <= lastDueDate)
    .map(({ dueDate, amount }) => ({ dueDate, invoiceCount: 1, totalAmount: amount }));
}

/** Computes the rent that a change would issue at once, and stores nothing. */
export class RentPreviewService {
  constructor(private readonly dependencies: Dependencies) {}

  async previewRent(
    user: AuthenticatedUser,
    contractId: string,
    fields: RentFields,
  ): Promise<SavePreview> {
    const contract = await getVisibleContract(this.dependencies.db, user, contractId);
    assertManager(user, contract.section);
    const rent = createRent(contract, fields, getToday(this.dependencies));
    return this.previewChanges([{ current: contract, changed: { ...contract, rent } }]);
  }

  async previewTerm(
    user: AuthenticatedUser,
    contractId: string,
    { billingAccountId, startDate, endDate, isReopened }: PreviewTermBody,
  ): Promise<SavePreview> {
    const { db } = this.dependencies;
    const contract = await getVisibleContract(db, user, contractId);
    assertManager(user, contract.section);

    const terminationDate = isReopened ? null : contract.terminationDate;
    const lastActiveDate = clampDate(endDate, terminationDate && addDays(terminationDate, -1));
    const leavingOn = await findLeavingDate(db, {
      id: billingAccountId,
      section: contract.section,
    });
    const changed = { ...contract, startDate, lastRentDate: clampDate(lastActiveDate, leavingOn) };
    return this.previewChanges([{ current: contract, changed }]);
  }

  async previewLeavingDate(
    user: AuthenticatedUser,
    billingAccountId: string,
    leavingOn: string | null,
  ): Promise<SavePreview> {
    const { db } = this.dependencies;
    await getManagedAccount(db, user, billingAccountId);
    const contracts = await listTenantContracts(db, billingAccountId);
    return this.previewChanges(
      contracts.map(current => ({
        current,
        changed: { ...current, lastRentDate: clampDate(current.lastActiveDate, leavingOn) },
      })),
    );
  }

  private async previewChanges(changes: ContractChange[]): Promise<SavePreview> {
    const today = getToday(this.dependencies);
    const preview: Required<SavePreview> = { immediateIssues: [], underbilledMonths: [] };
    for (const change of changes) {
      const invoices = await listRentInvoices(this.dependencies.db, change.current.id);
      preview.immediateIssues.push(...listImmediateIssues(change.changed, invoices, today));
      preview.underbilledMonths.push(...listUnderbilledMonths(change, invoices));
    }
    return preview;
  }
}
