import { mapInBatches } from '../../../common/collections.js';
import { formatMonth } from '../../../common/dates.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { InvoiceDraft } from '../../billing/issuing/invoiceCreation.service.js';
import {
  insertRentInvoices,
  listUnissuedMonths,
  lockRentContracts,
  type RentInvoiceLink,
  type UnissuedMonthRow,
} from './rent.repository.js';
import {
  countRentDays,
  getLastIssuableDueDate,
  getMonthlyAmount,
  getRentPeriod,
} from './rentPeriods.js';

export type RentMonth = Omit<RentInvoiceLink, 'invoiceId'>;

export type RentDraft = InvoiceDraft & {
  section: BillingSection;
  amount: string;
  rentMonth: RentMonth;
};

/** "Rent, 14 Linden Court (TA-114, 12 of 31 days)" */
function formatLineTitle(row: UnissuedMonthRow): string {
  const { dayCount, monthDayCount } = countRentDays(row, row.month);
  const name = row.propertyLabel ? `Rent, ${row.propertyLabel}` : 'Rent';
  return dayCount < monthDayCount
    ? `${name} (${row.number}, ${dayCount} of ${monthDayCount} days)`
    : `${name} (${row.number})`;
}

function toRentDraft(row: UnissuedMonthRow): RentDraft {
  const { contractId, section, billingAccountId, rent, month } = row;
  const { dueDate, amount } = getRentPeriod(row, rent, month);
  return {
    section,
    billingAccountId,
    title: `Rent, ${formatMonth(month)}`,
    dueDate,
    lines: [{ title: formatLineTitle(row), qty: 1, price: amount, taxRate: rent.taxRate }],
    amount,
    rentMonth: { contractId, month, monthlyAmount: getMonthlyAmount(rent, month) },
  };
}

/** Supplies the rent of a billing run, and records what the run has issued. */
export class RentIssuingService {
  /** Lists the rent of every section that is to be issued by `issueDate`, earliest month first. */
  async listDrafts(db: Database, issueDate: string): Promise<RentDraft[]> {
    const lastDueDate = getLastIssuableDueDate(issueDate);
    const rows = await listUnissuedMonths(db, lastDueDate);
    const drafts = await mapInBatches(rows, toRentDraft);
    return drafts.filter(draft => draft.dueDate <= lastDueDate);
  }

  /** As `listDrafts`, for one section, whose rent then cannot change until `transaction` ends. */
  async lockDrafts(
    transaction: Transaction,
    section: BillingSection,
    issueDate: string,
  ): Promise<RentDraft[]> {
    await lockRentContracts(transaction, section);
    const drafts = await this.listDrafts(transaction, issueDate);
    return drafts.filter(draft => draft.section === section);
  }

  recordInvoices(transaction: Transaction, links: RentInvoiceLink[]): Promise<void> {
    return insertRentInvoices(transaction, links);
  }
}
