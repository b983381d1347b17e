import { BillingFixtures } from '../../dev/billingFixtures.js';
import { addDays, getToday } from '../../src/common/dates.js';
import { findInvoice } from '../../src/modules/billing/invoices/invoices.repository.js';
import { createUserFactories } from './users.js';

const CHECKOUT_STATUSES = {
  pending: 'open',
  failed: 'declined',
  paid: 'succeeded',
  expired: 'expired',
};

export function createInvoiceFactories(dependencies, services) {
  const { db } = dependencies;
  const fixtures = new BillingFixtures(dependencies, services);
  const { createParent, createManager } = createUserFactories(dependencies);

  async function getFirstMemberId(billingAccountId) {
    const membership = await db
      .selectFrom('memberships')
      .select('userId')
      .where('billingAccountId', '=', billingAccountId)
      .orderBy('createdAt')
      .executeTakeFirstOrThrow();
    return membership.userId;
  }

  /**
   * The account's first member makes every online payment. Besides the stored statuses, `status`
   * can be "recorded" (paid by transfer), "refund_due" (paid by transfer and online), "expired"
   * (unpaid after an abandoned checkout) or "disputed" (unpaid, with a payment to review).
   */
  async function createInvoice({
    billingAccountId,
    section = 'school',
    status = 'unpaid',
    title = 'Spring term',
    amount = '1250.50',
    lines = [{ title: 'Tuition', qty: 1, price: amount }],
    dueInDays = 7,
    dueDate = addDays(getToday(dependencies), dueInDays),
  }) {
    const invoiceId = await fixtures.issueInvoice(
      section,
      { billingAccountId, title, lines, dueDate },
      { issuerId: null },
    );
    if (status === 'void') {
      const manager = await createManager({ section });
      await fixtures.voidInvoice(manager.id, invoiceId, 'Issued by mistake');
    } else if (status === 'recorded') {
      const manager = await createManager({ section });
      await fixtures.recordTransfer(manager.id, invoiceId);
    } else if (status === 'refund_due') {
      const manager = await createManager({ section });
      const payerId = await getFirstMemberId(billingAccountId);
      await fixtures.payInvoiceTwice(manager.id, payerId, invoiceId);
    } else if (status === 'disputed') {
      await fixtures.payOtherAmount(await getFirstMemberId(billingAccountId), invoiceId, '12.50');
    } else if (status !== 'unpaid') {
      await fixtures.payInvoice(
        await getFirstMemberId(billingAccountId),
        invoiceId,
        CHECKOUT_STATUSES[status],
      );
    }
    return findInvoice(db, invoiceId);
  }

  async function createParentWithInvoice(overrides = {}) {
    const parent = await createParent();
    return {
      parent,
      invoice: await createInvoice({ billingAccountId: parent.billingAccountId, ...overrides }),
    };
  }

  /** Creates "Lesson 1" to "Lesson {count}", due on consecutive days. */
  async function createInvoiceSeries({ billingAccountId, count }) {
    for (let number = 1; number <= count; number += 1) {
      await createInvoice({
        billingAccountId,
        title: `Lesson ${number}`,
        amount: '12.00',
        dueInDays: number,
      });
    }
  }

  return { createInvoice, createParentWithInvoice, createInvoiceSeries };
}
