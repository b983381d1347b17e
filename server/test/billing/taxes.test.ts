import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromCents, sumAmounts } from '../../src/common/money.js';
import { calculateTaxes, divideCreditNote } from '../../src/modules/billing/taxes/taxes.js';
import { downloadText } from '../support/billingDocuments.js';
import { issueCreditNote } from '../support/ledger.js';
import { factories, requestAs } from '../support/testServer.js';

const manager = await factories.createManager();

function createLine(price, taxRate?) {
  return { title: 'Rent', qty: 1, price, taxRate };
}

async function issueInvoice(...lines) {
  const { id: billingAccountId } = await factories.createBillingAccount();
  const content = { clientId: randomUUID(), title: 'March', dueDate: '2027-03-01', lines };
  const response = await requestAs(manager)
    .post('/invoices')
    .send({ ...content, billingAccountId });
  return response.body;
}

describe('an invoice', () => {
  it('includes the tax in its amount', async () => {
    expect(await issueInvoice(createLine('3470.00', '19'))).toMatchObject({
      amount: '3470.00',
      lines: [{ taxRate: '19' }],
      taxes: [{ rate: '19', netAmount: '2915.97', taxAmount: '554.03' }],
    });
  });

  it('rounds once per rate, however the rate is written', async () => {
    const { taxes } = await issueInvoice(createLine('0.03', '19'), createLine('0.03', '19.00'));

    expect(taxes).toEqual([{ rate: '19', netAmount: '0.05', taxAmount: '0.01' }]);
  });

  it('rounds half a cent of tax up', async () => {
    const { taxes } = await issueInvoice(createLine('0.03', '20'));

    expect(taxes).toMatchObject([{ taxAmount: '0.01' }]);
  });

  it('taxes a measured line', async () => {
    const line = { title: 'Power', quantity: '1000', unitPrice: '0.1081', taxRate: '8.1' };

    expect((await issueInvoice(line)).taxes).toMatchObject([{ taxAmount: '8.10' }]);
  });

  it.each(['-1', '100', '19%', '7.1234', ''])('rejects the rate "%s"', async taxRate => {
    expect(await issueInvoice(createLine('10.00', taxRate))).toMatchObject({ status: 422 });
  });

  it('prints the net amount and the tax', async () => {
    const invoice = await issueInvoice(createLine('3470.00', '19'));

    expect(await downloadText(manager, `/invoices/${invoice.id}/pdf`)).toMatch(
      /Net amount at 19% €2,915.97\sIncluded tax at 19% €554.03/,
    );
  });

  it('prints nothing about tax without a rate', async () => {
    const invoice = await issueInvoice(createLine('3470.00'));

    expect(await downloadText(manager, `/invoices/${invoice.id}/pdf`)).not.toMatch(/tax/i);
  });
});

describe('a credit note', () => {
  it('is divided among the rates and the untaxed lines in proportion', async () => {
    const lines = [createLine('119.00', '19'), createLine('214.00', '7'), createLine('67.00')];
    const { body } = await issueCreditNote(manager, await issueInvoice(...lines), '200.00');

    expect(await downloadText(manager, `/credit-notes/${body.id}/pdf`)).toMatch(
      /at 7% €100.00.+at 7% €7.00.+at 19% €50.00.+at 19% €9.50/s,
    );
  });

  it('does not return a cent of tax that an earlier one has returned', async () => {
    const invoice = await issueInvoice(createLine('0.06', '20'));
    await issueCreditNote(manager, invoice, '0.03');

    const { body } = await issueCreditNote(manager, invoice, '0.03');

    expect(await downloadText(manager, `/credit-notes/${body.id}/pdf`)).toContain(
      'Included tax at 20% €0.00',
    );
  });

  function sumCreditedTaxes(invoice, amounts) {
    const notes = [];
    for (const amount of amounts) {
      notes.push({ amount, taxes: divideCreditNote(amount, invoice, notes) });
    }
    return invoice.taxes.map(({ rate }, index) => ({
      rate,
      netAmount: sumAmounts(notes.map(note => note.taxes[index].netAmount)),
      taxAmount: sumAmounts(notes.map(note => note.taxes[index].taxAmount)),
    }));
  }

  it("returns exactly the invoice's tax together with the notes for the rest", () => {
    const lineArbitrary = fc.record({
      total: fc.bigInt(1n, 1_000_000n).map(fromCents),
      taxRate: fc.constantFrom(undefined, '0', '7', '8.875', '19'),
    });

    fc.assert(
      fc.property(fc.array(lineArbitrary, { minLength: 1 }), lines => {
        const amounts = lines.map(line => line.total);
        const invoice = { amount: sumAmounts(amounts), taxes: calculateTaxes(lines) ?? [] };

        expect(sumCreditedTaxes(invoice, amounts)).toEqual(invoice.taxes);
      }),
      { seed: 1 },
    );
  });
});
