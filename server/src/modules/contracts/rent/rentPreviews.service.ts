import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { addDays, getToday } from '../../../common/dates.js';
import type { Dependencies } from '../../../dependencies.js';
import { getManagedAccount } from '../../billing/accounts/accounts.access.js';
import type { SavePreview } from '../../billing/issuing/issuing.schemas.js';
import { getVisibleContract } from '../contracts.access.js';
import type { ContractRow } from '../contracts.repository.js';
import { findLeavingDate, listRentInvoices, listTenantContracts } from './rent.repository.js';
import type { PreviewTermBody, RentFields } from './rent.schemas.js';
import { getLastIssuableDueDate, getRentPeriod, listMonthsToIssue } from './rentPeriods.js';
import { createRent } from './rentRules.js';

function clampDate(date: string, maxDate: string | null): string {
  return maxDate !== null && maxDate < date ? maxDate : date;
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
    return this.previewContracts([{ ...contract, rent }]);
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
    const lastRentDate = clampDate(lastActiveDate, leavingOn);
    return this.previewContracts([{ ...contract, startDate, lastRentDate }]);
  }

  async previewLeavingDate(
    user: AuthenticatedUser,
    billingAccountId: string,
    leavingOn: string | null,
  ): Promise<SavePreview> {
    const { db } = this.dependencies;
    await getManagedAccount(db, user, billingAccountId);
    const contracts = await listTenantContracts(db, billingAccountId);
    return this.previewContracts(
      contracts.map(contract => ({
        ...contract,
        lastRentDate: clampDate(contract.lastActiveDate, leavingOn),
      })),
    );
  }

  private async previewContracts(contracts: ContractRow[]): Promise<SavePreview> {
    const issues = await Promise.all(contracts.map(contract => this.listImmediateIssues(contract)));
    return {
      immediateIssues: issues
        .flat()
        .sort((left, right) => left.dueDate.localeCompare(right.dueDate)),
    };
  }

  private async listImmediateIssues(
    contract: ContractRow,
  ): Promise<SavePreview['immediateIssues']> {
    const { id, rent } = contract;
    if (!rent) {
      return [];
    }
    const invoices = await listRentInvoices(this.dependencies.db, id);
    const lastDueDate = getLastIssuableDueDate(getToday(this.dependencies));
    return listMonthsToIssue(contract, rent, invoices)
      .map(month => getRentPeriod(contract, rent, month))
      .filter(period => period.dueDate <= lastDueDate)
      .map(({ dueDate, amount }) => ({ dueDate, invoiceCount: 1, totalAmount: amount }));
  }
}
