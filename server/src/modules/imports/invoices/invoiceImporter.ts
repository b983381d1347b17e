import { splitIntoBatches } from '../../../common/collections.js';
import { getToday } from '../../../common/dates.js';
import { sumAmounts } from '../../../common/money.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Database } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { BillingServices } from '../../billing/billing.module.js';
import type { BillingAccount } from '../../memberships/billingAccounts.schemas.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import { externalIdCellSchema } from '../accounts/accountRows.js';
import { NumberParser } from '../formats/numbers.js';
import {
  collectErrors,
  RECORDS_PER_STEP,
  type Importer,
  type ImportPlan,
  type ImportSource,
} from '../importer.js';
import { PREVIEW_MAX_RECORD_COUNT } from '../imports.limits.js';
import type { ImportRecord } from '../imports.schemas.js';
import { createRowReaders, type RowReader } from '../spreadsheet/rowReader.js';
import { createInvoiceCellSchemas, selectInvoiceFormats } from './invoiceFormats.js';
import { formatInvoiceKey, readInvoices, type FileInvoice } from './invoiceRows.js';

/** `issuedAmount` is the amount of the stored invoice that this one duplicates. */
type CheckedInvoice = FileInvoice & { issuedAmount: string | undefined };

function toRecords(invoices: FileInvoice[]): ImportRecord[] {
  return invoices
    .slice(0, PREVIEW_MAX_RECORD_COUNT)
    .map(({ rowNumber, accountName, title, dueDate, amount }) => ({
      rowNumber,
      accountName,
      details: [title],
      dueDate,
      amount,
    }));
}

export class InvoiceImporter implements Importer {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: BillingServices & MembershipServices,
  ) {}

  async createPlan(db: Database, source: ImportSource): Promise<ImportPlan> {
    const { config } = this.dependencies;
    const { section, createdBy: issuerId } = source;
    const readers = createRowReaders(source.table);
    const numberParser = new NumberParser(config.CURRENCY);
    const { formats, questions } = selectInvoiceFormats(readers, source.formats, numberParser);
    if (!formats) {
      return { preview: { questions }, steps: [] };
    }

    const accounts = await this.findAccounts(db, section, readers);
    const schemas = createInvoiceCellSchemas(formats, numberParser);
    const invoices = await this.checkDuplicates(db, readInvoices(readers, schemas, accounts));
    const newInvoices = invoices.filter(invoice => invoice.issuedAmount === undefined);
    const duplicates = invoices.filter(invoice => invoice.issuedAmount !== undefined);
    const today = getToday(this.dependencies);

    const report = {
      ...collectErrors(readers),
      newCount: newInvoices.length,
      updatedCount: 0,
      duplicateCount: duplicates.length,
      invitationCount: 0,
      pastDueCount: newInvoices.filter(invoice => invoice.dueDate < today).length,
      totalAmount: sumAmounts(newInvoices.map(invoice => invoice.amount)),
      records: toRecords(newInvoices),
      duplicates: toRecords(duplicates),
      changedAmountRowNumbers: duplicates
        .filter(invoice => invoice.amount !== invoice.issuedAmount)
        .map(invoice => invoice.rowNumber),
      renamedRowNumbers: [],
    };
    const { invoiceCreationService } = this.services;
    return {
      preview: { questions, report },
      steps: splitIntoBatches(newInvoices, RECORDS_PER_STEP).map(
        drafts => transaction =>
          invoiceCreationService.createInvoices(transaction, { section, issuerId, drafts }),
      ),
    };
  }

  private async findAccounts(
    db: Database,
    section: BillingSection,
    readers: RowReader[],
  ): Promise<Map<string, BillingAccount>> {
    const { billingAccountService } = this.services;
    const cells = new Set(readers.map(reader => reader.getCell('externalId')));
    const externalIds = [...cells].flatMap(cell => externalIdCellSchema.safeParse(cell).data ?? []);
    const accounts = await billingAccountService.listByExternalIds(db, section, externalIds);
    return new Map(accounts.map(account => [account.externalId, account]));
  }

  private async checkDuplicates(db: Database, invoices: FileInvoice[]): Promise<CheckedInvoice[]> {
    const duplicates = await this.services.invoiceCreationService.listDuplicates(db, invoices);
    const amounts = new Map(duplicates.map(invoice => [formatInvoiceKey(invoice), invoice.amount]));
    return invoices.map(invoice => ({
      ...invoice,
      issuedAmount: amounts.get(formatInvoiceKey(invoice)),
    }));
  }
}
