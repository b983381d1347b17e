import { randomUUID } from 'node:crypto';
import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { ConflictError } from '../../../common/errors.js';
import { sumAmounts } from '../../../common/money.js';
import type { RateLimiter } from '../../../common/rateLimiter.js';
import { billingSectionSchema, type BillingSection } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { BatchSource, InvoiceCreationService } from './invoiceCreation.service.js';
import { getRequestBatch, insertInvoiceBatch, listBatchInvoices } from './issuing.repository.js';
import type {
  IssueClassInvoicesBody,
  IssuedInvoices,
  IssueInvoiceBody,
} from './issuing.schemas.js';
import { createDraftLine } from './measuredLines.js';

type Recipient = Omit<BatchSource, 'id'> & { section: BillingSection; accountIds: string[] };

function assertRecipientCount(count: number, expectedCount: number | undefined): void {
  if (count === 0) {
    throw new ConflictError('class_empty', 'The class has no students');
  }
  if (expectedCount !== undefined && count !== expectedCount) {
    throw new ConflictError(
      'class_size_changed',
      `The class has ${count} students, but expectedCount is ${expectedCount}`,
    );
  }
}

export class IssuingService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly invoiceCreationService: InvoiceCreationService,
    private readonly services: Pick<MembershipServices, 'billingAccountService' | 'classService'>,
    private readonly actionLimiter: RateLimiter,
  ) {}

  /** The record is the invoice's id. */
  async issueInvoice(user: AuthenticatedUser, body: IssueInvoiceBody): Promise<Creation<string>> {
    const recipient = await this.getAccountRecipient(user, body.billingAccountId);
    const { record: batchId, isReplay } = await this.issueBatch(user, recipient, body);
    const [invoice] = await listBatchInvoices(this.dependencies.db, batchId);
    if (!invoice) {
      throw new Error(`Invoice batch ${batchId} has no invoice`);
    }
    return { record: invoice.id, isReplay };
  }

  async issueClassInvoices(
    user: AuthenticatedUser,
    classId: string,
    body: IssueClassInvoicesBody,
  ): Promise<Creation<IssuedInvoices>> {
    const recipient = await this.getClassRecipient(user, classId);
    const { record: batchId, isReplay } = await this.issueBatch(user, recipient, body);
    const invoices = await listBatchInvoices(this.dependencies.db, batchId);
    const totalAmount = sumAmounts(invoices.map(invoice => invoice.amount));
    return { record: { invoiceCount: invoices.length, totalAmount }, isReplay };
  }

  private async getAccountRecipient(
    user: AuthenticatedUser,
    accountId: string,
  ): Promise<Recipient> {
    const account = await this.services.billingAccountService.getAccount(user, accountId);
    const section = billingSectionSchema.parse(account.section);
    assertManager(user, section);
    return { kind: 'account', name: account.name, section, accountIds: [accountId] };
  }

  private async getClassRecipient(user: AuthenticatedUser, classId: string): Promise<Recipient> {
    const { billingAccountService, classService } = this.services;
    const { name } = await classService.getClass(user, classId);
    assertManager(user, 'school');
    const students = await billingAccountService.listClassAccounts(this.dependencies.db, classId);
    return { kind: 'class', name, section: 'school', accountIds: students.map(({ id }) => id) };
  }

  /** The record is the batch's id. */
  private async issueBatch(
    { id: issuerId }: AuthenticatedUser,
    { section, kind, name, accountIds }: Recipient,
    { clientId, expectedCount, title, dueDate, ...body }: IssueClassInvoicesBody,
  ): Promise<Creation<string>> {
    const { db, clock } = this.dependencies;
    await this.actionLimiter.countRequest(issuerId);
    const batch = { id: randomUUID(), kind, name };
    const lines = body.lines.map(line => ('quantity' in line ? createDraftLine(line) : line));

    return db.transaction().execute(async transaction => {
      const row = { ...batch, section, issuerId, clientId, createdAt: clock.now() };
      if (!(await insertInvoiceBatch(transaction, row))) {
        const { id } = await getRequestBatch(transaction, issuerId, clientId);
        return { record: id, isReplay: true };
      }
      assertRecipientCount(accountIds.length, expectedCount);
      await this.invoiceCreationService.createInvoices(transaction, {
        section,
        issuerId,
        batch,
        drafts: accountIds.map(billingAccountId => ({ billingAccountId, title, dueDate, lines })),
      });
      return { record: batch.id, isReplay: false };
    });
  }
}
