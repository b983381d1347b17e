import { beforeEach, describe, expect, it } from 'vitest';
import { addDays, getToday } from '../../src/common/dates.js';
import { createInvoiceReference } from '../../src/modules/billing/transfers/transferReferences.js';
import {
  commitStatement,
  deleteStatements,
  formatMt940,
  getStatement,
  importEntries,
  listTransfers,
  postStatementAction,
  postTransferAction,
  uploadEntries,
  uploadStatement,
  uploadTransfer,
} from '../support/bankStatements.js';
import { getBalance, recordPayment, reversePayment } from '../support/ledger.js';
import { createTaskList, dependencies, factories, requestAs } from '../support/testServer.js';

let manager;
let invoice;
let entry;

beforeEach(async () => {
  await deleteStatements();
  manager = await factories.createManager();
  ({ invoice } = await factories.createParentWithInvoice({ amount: '85.00' }));
  entry = { invoice, bankId: 'NONREF', bookedOn: addDays(getToday(dependencies), -10) };
});

/** 0.00 after one payment of the invoice, and -85.00 after two. */
async function getAccountBalance() {
  return (await getBalance(manager, invoice.billingAccountId)).balance;
}

function createMt940({ number } = invoice, bookedOn = entry.bookedOn) {
  const date = bookedOn.slice(2).replaceAll('-', '');
  return formatMt940([`:61:${date}C85,NTRFNONREF`, `:86:SEPA ${createInvoiceReference(number)}`]);
}

function createCsv() {
  const valueDate = addDays(entry.bookedOn, -2);
  return `Date,Text,Amount\n${valueDate},${createInvoiceReference(invoice.number)},85.00`;
}

function createOlderCamt() {
  const file = factories.createStatementFile({ entries: [{ ...entry, bankId: 'B1' }] });
  return file.replace('camt.053.001.08', 'camt.053.001.02');
}

describe('in one format', () => {
  it('records the same file once', async () => {
    await importEntries(manager, [entry]);

    const statement = await importEntries(manager, [entry]);

    expect(statement).toMatchObject({ creditCount: 1, matchedCount: 0, duplicateCount: 1 });
    expect(await getAccountBalance()).toBe('0.00');
  });

  it('records a file whose first upload was never committed', async () => {
    await uploadEntries(manager, [entry]);

    await importEntries(manager, [entry]);

    expect(await getAccountBalance()).toBe('0.00');
  });

  it('matches only the new transfers of an overlapping file', async () => {
    await importEntries(manager, [entry]);
    const laterEntry = { ...entry, bookedOn: addDays(entry.bookedOn, 1) };

    const statement = await uploadEntries(manager, [entry, laterEntry]);

    expect(statement).toMatchObject({ matchedCount: 1, duplicateCount: 1 });
  });

  it.each(['NONREF', 'B1', ''])(
    'records two identical transfers with the bank id "%s"',
    async bankId => {
      await importEntries(manager, Array(2).fill({ ...entry, bankId }));

      expect(await getAccountBalance()).toBe('-85.00');
    },
  );

  it('records a file once when two managers import it at the same time', async () => {
    const managers = [manager, await factories.createManager()];

    await Promise.all(
      managers.map(async user => {
        const statement = await uploadEntries(user, [entry]);
        await postStatementAction(user, statement, 'commit').expect(202);
        await createTaskList().commit_bank_statement({
          statementId: statement.id,
          actorId: user.id,
        });
      }),
    );

    expect(await getAccountBalance()).toBe('0.00');
  });
});

describe('in two formats', () => {
  it.each([
    ['MT940', createMt940],
    ['another version of camt.053', createOlderCamt],
    ['CSV with the value date', createCsv],
  ])('sends the copy in %s to review', async (_description, createFile) => {
    await importEntries(manager, [entry]);

    const statement = await uploadStatement(manager, createFile());

    expect(await listTransfers(manager, statement)).toMatchObject([
      { status: 'review', flag: 'similar_transfer', similarOn: entry.bookedOn },
    ]);
  });

  it('matches the same amount for another invoice of the account', async () => {
    await importEntries(manager, [entry]);
    const otherInvoice = await factories.createInvoice({
      billingAccountId: invoice.billingAccountId,
    });

    const statement = await uploadStatement(manager, createMt940(otherInvoice));

    expect(statement.matchedCount).toBe(1);
  });

  it('matches the second of two identical transfers when the other format has one', async () => {
    await commitStatement(manager, await uploadStatement(manager, createMt940()));

    const statement = await uploadEntries(manager, [entry, entry]);

    expect(statement).toMatchObject({ matchedCount: 1, likelyDuplicateCount: 1 });
  });

  it("recognises a copy without a reference by its payer's name", async () => {
    await uploadStatement(manager, `Date,Name,Amount\n${entry.bookedOn},MUELLER ZOE,85.00`);

    const copy = await uploadTransfer(manager, {
      bookedOn: entry.bookedOn,
      payerName: 'Zoë Müller',
    });

    expect(copy.flag).toBe('similar_transfer');
  });

  it('matches the same transfer a week later', async () => {
    await importEntries(manager, [entry]);

    const statement = await uploadStatement(
      manager,
      createMt940(invoice, addDays(entry.bookedOn, 7)),
    );

    expect(statement.matchedCount).toBe(1);
  });

  it('skips all copies in one call, and nothing else', async () => {
    await commitStatement(manager, await uploadStatement(manager, createMt940()));
    const statement = await uploadEntries(manager, [entry, { text: 'Donation' }]);

    const { body } = await postStatementAction(manager, statement, 'skip-duplicates');

    expect(body).toMatchObject({ skippedCount: 1, reviewCount: 1, likelyDuplicateCount: 0 });
  });

  it('does not commit a transfer whose copy was accepted', async () => {
    const statement = await uploadStatement(manager, createMt940());
    const copy = await uploadTransfer(manager, entry);
    await postTransferAction(manager, copy, 'record', {
      billingAccountId: invoice.billingAccountId,
    });

    await commitStatement(manager, statement);

    expect(await getAccountBalance()).toBe('0.00');
  });

  it('matches the copy once the first statement is deleted', async () => {
    const firstStatement = await uploadEntries(manager, [entry]);
    const statement = await uploadStatement(manager, createMt940());

    await requestAs(manager).delete(`/bank-statements/${firstStatement.id}`).expect(204);

    expect((await getStatement(manager, statement)).matchedCount).toBe(1);
  });
});

describe('a payment recorded by hand', () => {
  it('sends its transfer to review', async () => {
    await recordPayment(manager, invoice.billingAccountId, '85.00');

    expect(await uploadTransfer(manager, entry)).toMatchObject({
      status: 'review',
      flag: 'similar_payment',
      similarOn: getToday(dependencies),
    });
  });

  it('is recognised when it was recorded in parts', async () => {
    await recordPayment(manager, invoice.billingAccountId, '60.00');
    await recordPayment(manager, invoice.billingAccountId, '25.00');

    expect((await uploadTransfer(manager, entry)).flag).toBe('similar_payment');
  });

  it('is recognised when it was recorded after the upload', async () => {
    const statement = await uploadEntries(manager, [entry]);
    await recordPayment(manager, invoice.billingAccountId, '85.00');

    const result = await commitStatement(manager, statement);

    expect(result).toMatchObject({ recordedCount: 0, likelyDuplicateCount: 1 });
  });

  it('explains only one of two identical transfers', async () => {
    await recordPayment(manager, invoice.billingAccountId, '85.00');

    const statement = await importEntries(manager, [entry, entry]);

    expect(statement).toMatchObject({ recordedCount: 1, likelyDuplicateCount: 1 });
  });

  it("does not affect the next month's transfer", async () => {
    const paidOn = addDays(entry.bookedOn, -30);
    await recordPayment(manager, invoice.billingAccountId, '85.00', { paidOn });

    expect((await uploadTransfer(manager, entry)).status).toBe('matched');
  });
});

describe('sections that share a bank account', () => {
  const sharedEntry = { bankId: 'B1' };
  let landlord;

  beforeEach(async () => {
    landlord = await factories.createManager({ section: 'apartment' });
  });

  function uploadAsLandlord(landlordEntry) {
    return uploadTransfer(landlord, landlordEntry, { section: 'apartment' });
  }

  async function recordInSchool() {
    const transfer = await uploadTransfer(manager, sharedEntry);
    const { billingAccountId } = invoice;
    return (await postTransferAction(manager, transfer, 'record', { billingAccountId })).body;
  }

  it("skip each other's references", async () => {
    expect(await uploadAsLandlord(entry)).toMatchObject({
      status: 'skipped',
      flag: 'other_section',
    });
  });

  it('skip a transfer that the other has recorded', async () => {
    await recordInSchool();

    expect((await uploadAsLandlord(sharedEntry)).status).toBe('skipped');
  });

  it('record a transfer once when both try at the same time', async () => {
    const tenant = await factories.createTenant();
    const schoolTransfer = await uploadTransfer(manager, sharedEntry);
    const rentTransfer = await uploadAsLandlord(sharedEntry);

    const responses = await Promise.all([
      postTransferAction(manager, schoolTransfer, 'record', {
        billingAccountId: invoice.billingAccountId,
      }),
      postTransferAction(landlord, rentTransfer, 'record', {
        billingAccountId: tenant.billingAccountId,
      }),
    ]);

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
  });

  it('both get a transfer back when its payment is reversed', async () => {
    const { id } = await uploadAsLandlord(sharedEntry);
    const { paymentId } = await recordInSchool();

    await reversePayment(manager, invoice.billingAccountId, paymentId);

    expect((await requestAs(landlord).get(`/bank-transfers/${id}`)).body.status).toBe('review');
  });
});
