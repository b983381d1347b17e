import { getLocalDate } from '../../common/dates.js';
import { toCents } from '../../common/money.js';
import type { BillingSection } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { insertInvoices, reserveInvoiceNumbers } from './invoiceCreation.repository.js';
import { insertInvoiceEvents } from './invoiceEvents.repository.js';
import { calculateInvoice, type DraftLine } from './invoiceLines.js';

export type InvoiceDraft = {
  billingAccountId: string;
  title: string;
  dueDate: string;
  lines: DraftLine[];
};

type InvoiceBatch = { section: BillingSection; issuerId: string | null; drafts: InvoiceDraft[] };

const NUMBER_PREFIXES: Record<BillingSection, string> = {
  school: 'SCH',
  apartment: 'APT',
  office: 'OFF',
};

function formatInvoiceNumber(
  section: BillingSection,
  year: number,
  sequenceNumber: number,
): string {
  return `${NUMBER_PREFIXES[section]}-${year}-${String(sequenceNumber).padStart(4, '0')}`;
}

export class InvoiceCreationService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Numbers and stores `drafts`, and returns their ids in order. The caller checks access. */
  async createInvoices(
    transaction: Transaction,
    { section, issuerId, drafts }: InvoiceBatch,
  ): Promise<string[]> {
    const { clock, config } = this.dependencies;
    const now = clock.now();
    const issueDate = getLocalDate(now, config.TIME_ZONE);
    const year = Number(issueDate.slice(0, 4));
    const firstNumber = await reserveInvoiceNumbers(transaction, section, year, drafts.length);

    const invoiceIds = await insertInvoices(
      transaction,
      drafts.map((draft, index) => {
        const { lines, amount } = calculateInvoice(draft.lines);
        const isPaid = toCents(amount) === 0n;
        return {
          billingAccountId: draft.billingAccountId,
          section,
          number: formatInvoiceNumber(section, year, firstNumber + index),
          title: draft.title,
          lines: JSON.stringify(lines),
          amount,
          currency: config.CURRENCY,
          issueDate,
          dueDate: draft.dueDate,
          status: isPaid ? 'paid' : 'unpaid',
          closedAt: isPaid ? now : null,
        };
      }),
    );
    await insertInvoiceEvents(transaction, invoiceIds, {
      kind: 'issued',
      actorId: issuerId,
      createdAt: now,
    });
    return invoiceIds;
  }
}
