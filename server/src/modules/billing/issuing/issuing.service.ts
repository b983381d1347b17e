import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError } from '../../../common/errors.js';
import { sumAmounts } from '../../../common/money.js';
import type { RateLimiter } from '../../../common/rateLimiter.js';
import { billingSectionSchema, type BillingSection } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { InvoiceCreationService } from './invoiceCreation.service.js';
import { listInvoiceSummaries } from '../invoices/invoices.repository.js';
import { lockInvoiceBatch, updateInvoiceBatch } from './issuing.repository.js';
import type {
  IssueClassInvoicesBody,
  IssuedInvoices,
  IssueInvoiceBody,
} from './issuing.schemas.js';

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

  /** Returns the invoice's id. */
  async issueInvoice(user: AuthenticatedUser, body: IssueInvoiceBody): Promise<string> {
    const { billingAccountService } = this.services;
    const account = await billingAccountService.getAccount(user, body.billingAccountId);
    const section = billingSectionSchema.parse(account.section);
    const [invoiceId] = await this.issueBatch(user, section, [account.id], body);
    if (invoiceId === undefined) {
      throw new Error(`The batch with clientId "${body.clientId}" has no invoice`);
    }
    return invoiceId;
  }

  async issueClassInvoices(
    user: AuthenticatedUser,
    classId: string,
    body: IssueClassInvoicesBody,
  ): Promise<IssuedInvoices> {
    const { db } = this.dependencies;
    const { billingAccountService, classService } = this.services;
    const schoolClass = await classService.getClass(user, classId);
    const students = await billingAccountService.listClassAccounts(db, schoolClass.id);
    const studentIds = students.map(student => student.id);

    const invoiceIds = await this.issueBatch(user, 'school', studentIds, body);
    const invoices = await listInvoiceSummaries(db, invoiceIds);
    return {
      invoiceCount: invoices.length,
      totalAmount: sumAmounts(invoices.map(invoice => invoice.amount)),
    };
  }

  private async issueBatch(
    user: AuthenticatedUser,
    section: BillingSection,
    accountIds: string[],
    { clientId, expectedCount, title, dueDate, lines }: IssueClassInvoicesBody,
  ): Promise<string[]> {
    assertManager(user, section);
    await this.actionLimiter.countRequest(user.id);
    const batchKey = { issuerId: user.id, clientId };

    return this.dependencies.db.transaction().execute(async transaction => {
      const existingIds = await lockInvoiceBatch(transaction, batchKey);
      if (existingIds.length > 0) {
        return existingIds;
      }
      assertRecipientCount(accountIds.length, expectedCount);
      const invoiceIds = await this.invoiceCreationService.createInvoices(transaction, {
        section,
        issuerId: user.id,
        drafts: accountIds.map(billingAccountId => ({ billingAccountId, title, dueDate, lines })),
      });
      await updateInvoiceBatch(transaction, batchKey, invoiceIds);
      return invoiceIds;
    });
  }
}
