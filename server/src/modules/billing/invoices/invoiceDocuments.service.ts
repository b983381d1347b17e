import type { AuthenticatedUser } from '../../../common/access.js';
import { formatDate, getLocalDate } from '../../../common/dates.js';
import { ConflictError } from '../../../common/errors.js';
import type { Dependencies } from '../../../dependencies.js';
import { describeBankTransfer } from './invoiceMessages.js';
import type { InvoicePdfContent, LabelledValue } from './invoicePdf.js';
import type { InvoiceDetail } from './invoices.schemas.js';
import type { InvoiceService } from './invoices.service.js';

type PdfFile = { name: string; content: Buffer };

function describeRecipient({
  section,
  billingAccountName,
  className,
}: InvoiceDetail): LabelledValue {
  return {
    label: section === 'school' ? 'Student' : 'Billed to',
    value: className ? `${billingAccountName}, ${className}` : billingAccountName,
  };
}

export class InvoiceDocumentService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly invoiceService: InvoiceService,
  ) {}

  async createInvoicePdf(user: AuthenticatedUser, invoiceId: string): Promise<PdfFile> {
    const invoice = await this.invoiceService.getInvoice(user, invoiceId);

    const content = await this.renderPdf({
      heading: invoice.status === 'void' ? 'Void invoice' : 'Invoice',
      invoice,
      details: [
        describeRecipient(invoice),
        { label: 'Issued', value: formatDate(invoice.issueDate) },
        { label: 'Due', value: formatDate(invoice.dueDate) },
      ],
      totalLabel: 'Total',
      note: this.getPaymentInstructions(invoice),
    });
    return { name: `Invoice ${invoice.number}.pdf`, content };
  }

  async createReceiptPdf(user: AuthenticatedUser, invoiceId: string): Promise<PdfFile> {
    const invoice = await this.invoiceService.getInvoice(user, invoiceId);
    if (!invoice.paidAt) {
      throw new ConflictError(
        'invoice_not_paid',
        `Invoice ${invoice.id} has status "${invoice.status}"`,
      );
    }

    const content = await this.renderPdf({
      heading: 'Receipt',
      invoice,
      details: [
        describeRecipient(invoice),
        { label: 'Paid on', value: this.formatLocalDate(invoice.paidAt) },
        { label: 'Paid by', value: invoice.paidBy },
        { label: 'Reference', value: invoice.paymentRef },
      ],
      totalLabel: 'Total paid',
      note: 'This invoice is paid in full. Thank you.',
    });
    return { name: `Receipt ${invoice.number}.pdf`, content };
  }

  private async renderPdf(content: Omit<InvoicePdfContent, 'issuer'>): Promise<Buffer> {
    const { config, taskRunner } = this.dependencies;
    const issuer = { name: config.OPERATOR_NAME, address: config.OPERATOR_ADDRESS };
    return Buffer.from(await taskRunner.runTask('renderInvoicePdf', { ...content, issuer }));
  }

  private getPaymentInstructions(invoice: InvoiceDetail): string {
    if (invoice.voidReason) {
      return `This invoice is void, so there is nothing to pay. Reason: ${invoice.voidReason}`;
    }
    if (invoice.paidAt) {
      return `Paid on ${this.formatLocalDate(invoice.paidAt)}. There is nothing more to pay.`;
    }
    return (
      describeBankTransfer(this.dependencies.config, invoice.number) ?? 'Pay in the Quadra app.'
    );
  }

  private formatLocalDate(timestamp: string): string {
    return formatDate(getLocalDate(new Date(timestamp), this.dependencies.config.TIME_ZONE));
  }
}
