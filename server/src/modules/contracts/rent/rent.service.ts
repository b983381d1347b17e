import {
  assertManager,
  findPayerMembership,
  isManager,
  type AuthenticatedUser,
} from '../../../common/access.js';
import { getToday } from '../../../common/dates.js';
import { fromCents, toCents } from '../../../common/money.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import { assertCurrentVersion } from '../../../common/versions.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { enqueueBillingRun } from '../../billing/issuing/billingRunJob.js';
import type { ContractNotifier } from '../contractNotifier.js';
import { getVisibleContract, lockManagedContract } from '../contracts.access.js';
import { updateContractRow, type ContractRow } from '../contracts.repository.js';
import { listRentInvoices, type RentInvoiceRow } from './rent.repository.js';
import {
  rentPeriodCursorSchema,
  type Rent,
  type RentPeriod,
  type RentStatus,
  type SetRentBody,
} from './rent.schemas.js';
import { getExcessCents, getRentPeriod, listMonthsToIssue, listRentMonths } from './rentPeriods.js';
import { createRent } from './rentRules.js';

function findNextPayment(
  contract: ContractRow,
  invoices: RentInvoiceRow[],
): RentStatus['nextPayment'] {
  // An edit can give a contract another tenant, who must not see the first one's invoices.
  const openInvoice = invoices.find(
    ({ billingAccountId, amountDue }) =>
      billingAccountId === contract.billingAccountId && toCents(amountDue) > 0n,
  );
  if (openInvoice) {
    const { month, dueDate, amountDue, invoiceId } = openInvoice;
    return { month, dueDate, amount: amountDue, invoiceId };
  }
  if (!contract.rent) {
    return null;
  }
  const [month] = listMonthsToIssue(contract, contract.rent, invoices);
  return month ? { ...getRentPeriod(contract, contract.rent, month), invoiceId: null } : null;
}

function listOverbilledMonths(
  contract: ContractRow,
  invoices: RentInvoiceRow[],
): RentStatus['overbilledMonths'] {
  return invoices.flatMap(invoice => {
    const { month, invoiceId } = invoice;
    const excessCents = getExcessCents(contract, invoice);
    return excessCents > 0n ? { month, invoiceId, amount: fromCents(excessCents) } : [];
  });
}

export class RentService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: ContractNotifier,
  ) {}

  setRent(
    user: AuthenticatedUser,
    contractId: string,
    { version, ...fields }: SetRentBody,
  ): Promise<Rent> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const contract = await lockManagedContract(transaction, user, contractId);
      assertCurrentVersion(contract, version);
      const rent = createRent(contract, fields, getToday(this.dependencies));
      await this.storeRent(transaction, contract, rent);
      await enqueueBillingRun(transaction);
      return rent;
    });
  }

  deleteRent(user: AuthenticatedUser, contractId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const contract = await lockManagedContract(transaction, user, contractId);
      await this.storeRent(transaction, contract, null);
    });
  }

  /** An issued month has the due date and the amount of its invoice. */
  async listPeriods(
    user: AuthenticatedUser,
    contractId: string,
    query: { cursor?: string; limit: number },
  ): Promise<Page<RentPeriod>> {
    const { db } = this.dependencies;
    const contract = await getVisibleContract(db, user, contractId);
    const cursor = decodeCursor(query.cursor, rentPeriodCursorSchema);
    const { rent } = contract;
    if (!rent) {
      return { items: [], nextCursor: null };
    }

    const invoices = await listRentInvoices(db, contractId);
    const periods = listRentMonths(contract, rent)
      .filter(month => !cursor || month > cursor.month)
      .slice(0, query.limit + 1)
      .map(month => {
        const { dueDate, amount } =
          invoices.find(invoice => invoice.month === month) ?? getRentPeriod(contract, rent, month);
        return { month, dueDate, amount };
      });
    return createPage(periods, query.limit, ({ month }) => ({ month }));
  }

  /** It shows invoices, so staff who are not managers cannot read it. */
  async getStatus(user: AuthenticatedUser, contractId: string): Promise<RentStatus> {
    const { db } = this.dependencies;
    const contract = await getVisibleContract(db, user, contractId);
    if (!findPayerMembership(user, contract.billingAccountId)) {
      assertManager(user, contract.section);
    }
    const invoices = await listRentInvoices(db, contractId);
    return {
      nextPayment: findNextPayment(contract, invoices),
      overbilledMonths: isManager(user, contract.section)
        ? listOverbilledMonths(contract, invoices)
        : [],
    };
  }

  /** `contract` must be locked. */
  private async storeRent(
    transaction: Transaction,
    contract: ContractRow,
    rent: Rent | null,
  ): Promise<void> {
    await updateContractRow(transaction, contract.id, { rent: rent && JSON.stringify(rent) });
    await this.notifier.notifyUpdated(transaction, contract, { ...contract, rent });
  }
}
