import { randomUUID } from 'node:crypto';
import { getLocalDate } from '../../../common/dates.js';
import { toCents } from '../../../common/money.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { InvoiceBatchKind } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import {
  insertInvoices,
  listInvoicesByDueDate,
  reserveNumbers,
  type DueDateFilter,
  type InvoiceKey,
  type IssuedInvoice,
} from './invoiceCreation.repository.js';
import { insertInvoiceEvents } from '../invoices/invoiceEvents.repository.js';
import { calculateInvoice, type DraftLine } from './invoiceLines.js';
import type { InvoiceNotifier } from '../invoices/invoiceNotifier.js';
import { formatInvoiceNumber } from '../invoices/invoiceNumbers.js';
import { lockSection } from '../ledger/ledger.repository.js';
import type { LedgerService } from '../ledger/ledger.service.js';
import { insertBatch } from '../batches/batches.repository.js';
import { calculateTaxes } from '../taxes/taxes.js';

export type { IssuedInvoice };
export type InvoiceDraft = InvoiceKey & {
  lines: DraftLine[];
  /** An existing batch. One call, and so one message for a family, can then cover several batches. */
  batchId?: string;
};

/** `name` is that of the account, the class or the imported file. */
export type BatchSource = { id: string; kind: InvoiceBatchKind; name: string };

/** Only invoices with an issuer can be in a batch. */
export type InvoiceOrigin =
  { issuerId: string; batch?: BatchSource } | { issuerId: null; batch?: undefined };

type InvoiceIssue = InvoiceOrigin & { section: BillingSection; drafts: InvoiceDraft[] };

export class InvoiceCreationService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly ledgerService: LedgerService,
    private readonly notifier: InvoiceNotifier,
  ) {}

  /**
   * Numbers and stores `drafts`, notifies the accounts' members, and returns the ids in order.
   * Calls with the same `batch` add to one batch. The caller checks access.
   */
  async createInvoices(
    transaction: Transaction,
    { section, issuerId, drafts, batch }: InvoiceIssue,
  ): Promise<string[]> {
    const { clock, config } = this.dependencies;
    const now = clock.now();
    const issueDate = getLocalDate(now, config.TIME_ZONE);
    const year = Number(issueDate.slice(0, 4));
    await lockSection(transaction, section, 'exclusive');
    const firstNumber = await reserveNumbers(transaction, 'invoiceCounters', {
      section,
      year,
      count: drafts.length,
    });

    const invoices = drafts.map((draft, index) => {
      const { lines, amount } = calculateInvoice(draft.lines);
      const isPaid = toCents(amount) === 0n;
      return {
        id: randomUUID(),
        billingAccountId: draft.billingAccountId,
        number: formatInvoiceNumber(section, year, firstNumber + index),
        title: draft.title,
        lines,
        taxes: calculateTaxes(lines),
        amount,
        dueDate: draft.dueDate,
        status: isPaid ? 'paid' : 'unpaid',
        closedAt: isPaid ? now : null,
        batchId: draft.batchId ?? batch?.id ?? null,
      } as const;
    });
    const invoiceIds = invoices.map(invoice => invoice.id);

    if (batch) {
      await insertBatch(transaction, { ...batch, section, issuerId, createdAt: now });
    }
    await insertInvoices(transaction, { section, currency: config.CURRENCY, issueDate }, invoices);
    await insertInvoiceEvents(transaction, invoiceIds, {
      kind: 'issued',
      actorId: issuerId,
      createdAt: now,
    });
    await this.ledgerService.postInvoices(transaction, invoices, issuerId);
    await this.notifier.notifyMembers(transaction, 'issued', invoiceIds);
    return invoiceIds;
  }

  /** Includes void invoices. The caller checks access. */
  listIssuedInvoices(db: Database, filter: DueDateFilter): Promise<IssuedInvoice[]> {
    return listInvoicesByDueDate(db, filter);
  }
}
