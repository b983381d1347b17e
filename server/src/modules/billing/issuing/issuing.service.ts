import { randomUUID } from 'node:crypto';
import { assertManager, type AuthenticatedUser } from '../../../common/access.js';
import type { Creation } from '../../../common/creation.js';
import { ConflictError } from '../../../common/errors.js';
import { billingSectionSchema, type BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import { getBatchIdByClientId, insertBatch } from '../batches/batches.repository.js';
import type { InvoiceBatch } from '../batches/batches.schemas.js';
import type { InvoiceBatchService } from '../batches/batches.service.js';
import { applyDuplicatePolicy } from './duplicateInvoices.js';
import type { BatchSource, InvoiceCreationService } from './invoiceCreation.service.js';
import { calculateInvoice } from './invoiceLines.js';
import { lockSectionIssuing } from './issuing.repository.js';
import type { IssueClassInvoicesBody, IssueInvoiceBody } from './issuing.schemas.js';
import { toDraftLines } from './measuredLines.js';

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
    private readonly batchService: InvoiceBatchService,
    private readonly services: Pick<MembershipServices, 'billingAccountService' | 'classService'>,
  ) {}

  async issueInvoice(
    user: AuthenticatedUser,
    body: IssueInvoiceBody,
  ): Promise<Creation<InvoiceBatch>> {
    return this.issueBatch(user, await this.getAccountRecipient(user, body.billingAccountId), body);
  }

  async issueClassInvoices(
    user: AuthenticatedUser,
    classId: string,
    body: IssueClassInvoicesBody,
  ): Promise<Creation<InvoiceBatch>> {
    return this.issueBatch(user, await this.getClassRecipient(user, classId), body);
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

  private async issueBatch(
    user: AuthenticatedUser,
    recipient: Recipient,
    body: IssueClassInvoicesBody,
  ): Promise<Creation<InvoiceBatch>> {
    const { batchId, isReplay } = await this.dependencies.db
      .transaction()
      .execute(transaction => this.storeBatch(transaction, user.id, recipient, body));
    return { record: await this.batchService.getBatch(user, batchId), isReplay };
  }

  private async storeBatch(
    transaction: Transaction,
    issuerId: string,
    { section, kind, name, accountIds }: Recipient,
    body: IssueClassInvoicesBody,
  ): Promise<{ batchId: string; isReplay: boolean }> {
    const { clientId, expectedCount, title, dueDate, duplicatePolicy = 'issue' } = body;
    const batch = { id: randomUUID(), kind, name };
    const createdAt = this.dependencies.clock.now();
    if (!(await insertBatch(transaction, { ...batch, section, issuerId, clientId, createdAt }))) {
      const batchId = await getBatchIdByClientId(transaction, issuerId, clientId);
      return { batchId, isReplay: true };
    }

    assertRecipientCount(accountIds.length, expectedCount);
    const lines = toDraftLines(body.lines);
    const content = { title, dueDate, amount: calculateInvoice(lines).amount };
    await lockSectionIssuing(transaction, section);
    const invoicedIds = await applyDuplicatePolicy(
      transaction,
      accountIds,
      content,
      duplicatePolicy,
    );
    await this.invoiceCreationService.createInvoices(transaction, {
      section,
      issuerId,
      batch,
      drafts: invoicedIds.map(billingAccountId => ({ billingAccountId, title, dueDate, lines })),
    });
    return { batchId: batch.id, isReplay: false };
  }
}
