import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listLedgerViolations } from '../../dev/ledgerChecks.js';
import { getPaymentId } from '../../dev/simulator/checkoutSimulator.js';
import { addDays, DAY_MS, getToday } from '../../src/common/dates.js';
import { postInvoiceAction } from '../support/billing.js';
import {
  allowPartPayments,
  createInvoicedAccount,
  getBalance,
  issueCreditNote,
  postAccountAction,
  recordPayment,
  recordRefund,
  reversePayment,
} from '../support/ledger.js';
import { sendWebhook } from '../support/payments.js';
import {
  clock,
  db,
  dependencies,
  factories,
  logEntries,
  simulator,
} from '../support/testServer.js';

const MISSING_RECORD = { id: '00000000-0000-4000-8000-000000000000' };

function pickRecord(records, index) {
  return records[index % records.length] ?? MISSING_RECORD;
}

/** A command can be rejected by a rule, but must never fail. */
async function sendCommand(request) {
  const response = await request;
  expect(response.status, logEntries.findLast(entry => entry.err)?.err.stack).toBeLessThan(500);
  return response.ok ? response.body : null;
}

/** The model knows nothing of allocations. It only adds up the commands that the API has accepted. */
const COMMANDS = {
  async issueInvoice(model, { units, index }) {
    const invoice = await factories.createInvoice({
      billingAccountId: model.accountId,
      amount: `${units}.00`,
      dueInDays: index,
    });
    model.invoices.push({ id: invoice.id, units });
    model.invoicedUnits += units;
  },
  async voidInvoice(model, { index }) {
    const invoice = pickRecord(model.invoices, index);
    if (
      await sendCommand(postInvoiceAction(model.manager, invoice, 'void', { reason: 'Mistake' }))
    ) {
      model.invoicedUnits -= invoice.units;
    }
  },
  async issueCreditNote(model, { units, index }) {
    const fields = { isRefundDue: index % 2 === 0 };
    if (
      await sendCommand(
        issueCreditNote(model.manager, pickRecord(model.invoices, index), `${units}.00`, fields),
      )
    ) {
      model.invoicedUnits -= units;
    }
  },
  async recordPayment(model, { units, index }) {
    const paidOn = addDays(getToday(dependencies), -index);
    const { body } = await recordPayment(model.manager, model.accountId, `${units}.00`, {
      paidOn,
    }).expect(201);
    model.payments.push({ id: body.id, units });
    model.retainedUnits += units;
  },
  async startCheckout(model, { units, index }) {
    const body = index % 2 === 0 ? { amount: `${units}.00` } : {};
    const link = await sendCommand(
      postInvoiceAction(model.parent, pickRecord(model.invoices, index), 'pay', body),
    );
    if (link) {
      model.checkouts.push(simulator.findCheckout(getPaymentId(link.checkoutUrl)));
    }
  },
  async sendSuccessWebhook(model, { index }) {
    const checkout = model.checkouts[index % model.checkouts.length];
    if (
      checkout &&
      (await sendWebhook(checkout, 'succeeded').expect(204)) &&
      !model.payments.some(({ id }) => id === checkout.paymentId)
    ) {
      model.payments.push({ id: checkout.paymentId, units: Number(checkout.amount) });
      model.retainedUnits += Number(checkout.amount);
    }
  },
  async reversePayment(model, { index }) {
    const payment = pickRecord(model.payments, index);
    if (await sendCommand(reversePayment(model.manager, model.accountId, payment.id))) {
      model.retainedUnits -= payment.units;
    }
  },
  async recordRefund(model, { units }) {
    const refund = await sendCommand(recordRefund(model.manager, model.accountId, `${units}.00`));
    if (refund) {
      model.refunds.push({ id: refund.id, units });
      model.retainedUnits -= units;
    }
  },
  async reverseRefund(model, { index }) {
    const refund = pickRecord(model.refunds, index);
    const body = { refundId: refund.id, reason: 'Mistake' };
    if (
      await sendCommand(postAccountAction(model.manager, model.accountId, 'reverse-refund', body))
    ) {
      model.retainedUnits += refund.units;
    }
  },
  keepAsCredit: model =>
    sendCommand(postAccountAction(model.manager, model.accountId, 'keep-as-credit')),
};

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS)),
  units: fc.constantFrom(10, 20, 30, 50),
  index: fc.nat(6),
});

// The commands of one batch are sent concurrently, and a day passes between batches.
const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 12,
  maxLength: 20,
});

async function runBatches(batches) {
  const { invoice, ...records } = await createInvoicedAccount('30.00');
  await allowPartPayments(records.accountId);
  const invoices = [{ id: invoice.id, units: 30 }];
  const model = {
    ...records,
    invoices,
    checkouts: [],
    payments: [],
    refunds: [],
    invoicedUnits: 30,
    retainedUnits: 0,
  };
  for (const batch of batches) {
    await Promise.all(batch.map(command => COMMANDS[command.name](model, command)));
    clock.advanceTime(DAY_MS);
  }
  return model;
}

it('agrees with a running total after any concurrent commands', async () => {
  const property = fc.asyncProperty(batchesArbitrary, async batches => {
    const model = await runBatches(batches);

    const { balance } = await getBalance(model.manager, model.accountId);

    expect(Number(balance)).toBe(model.invoicedUnits - model.retainedUnits);
    expect(model.retainedUnits).toBeGreaterThanOrEqual(0);
    expect(await listLedgerViolations(db)).toEqual([]);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 60, endOnFailure: true });
}, 180_000);
