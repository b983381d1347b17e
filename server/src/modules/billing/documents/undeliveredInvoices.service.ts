import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { NotFoundError } from '../../../common/errors.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import { getCurrentIssuer } from '../issuers/currentIssuer.js';
import type { DocumentPrinter, IssuedDocument } from './documentPrinter.js';
import { createInvoiceBody } from './invoiceBody.js';
import { getSnapshot } from './snapshots.repository.js';
import {
  listUndeliveredInvoices,
  sumUndeliveredInvoices,
} from './undeliveredInvoices.repository.js';
import type { UndeliveredPdfQuery, UndeliveredTotals } from './undeliveredInvoices.schemas.js';

/** The open invoices that reach nobody, because their account has no payer. */
export class UndeliveredInvoiceService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly printer: DocumentPrinter,
  ) {}

  async getTotals(user: AuthenticatedUser, section: BillingSection): Promise<UndeliveredTotals> {
    assertManager(user, section);
    return sumUndeliveredInvoices(this.dependencies.db, section);
  }

  async createPdf(user: AuthenticatedUser, query: UndeliveredPdfQuery): Promise<Buffer> {
    const { db, config } = this.dependencies;
    assertManager(user, query.section);
    const invoices = await listUndeliveredInvoices(db, query);
    if (invoices.length === 0) {
      throw new NotFoundError('Part of the undelivered invoices', String(query.part));
    }

    const currentIssuer = await getCurrentIssuer(db, config, query.section);
    const documents: IssuedDocument[] = [];
    for (const invoice of invoices) {
      const key = { kind: 'invoice', invoiceId: invoice.id } as const;
      documents.push({
        body: createInvoiceBody(invoice, { currentIssuer, timeZone: config.TIME_ZONE }),
        snapshot: await getSnapshot(db, invoice.billingAccountId, key),
      });
    }
    return this.printer.printAsOnePdf(documents, query.section);
  }
}
