import { beforeEach, describe, expect, it } from 'vitest';
import {
  chooseColumns,
  createDraft,
  importFile,
  listErrors,
  listStoredInvoices,
  runDraft,
} from '../support/imports.js';
import { factories } from '../support/testServer.js';

const manager = await factories.createManager();
let student;

beforeEach(async () => {
  student = await factories.createBillingAccount();
});

/** The lines of one invoice. `header` and `rows` hold the columns after its due date. */
function createLines(header, rows) {
  return [
    `Student ID;Title;Due date;${header}`,
    ...rows.map(row => `${student.externalId};Fees;2027-06-24;${row}`),
  ];
}

async function importInvoice(header, ...rows) {
  await importFile(manager, createLines(header, rows));
  return (await listStoredInvoices(student))[0];
}

describe('a total column', () => {
  it("is not added up when each row repeats the invoice's total", async () => {
    const invoice = await importInvoice(
      'Item name;Quantity;Item price;Item total;Total',
      'Tuition;1;300.00;300.00;360.00',
      'Books;1;40.00;40.00;360.00',
      'Locker;1;20.00;20.00;360.00',
    );

    expect(invoice.amount).toBe('360.00');
  });

  it("can hold each row's own total", async () => {
    const invoice = await importInvoice('Item;Qty;Price;Total', 'Lunch;2;5;10', 'Bus;1;45;45');

    expect(invoice.amount).toBe('55.00');
  });

  it('gives an error when the columns that are read do not add up to it', async () => {
    const draft = await createDraft(manager, createLines('Amount;Amount due', ['500;300']));

    expect(listErrors(draft)).toEqual(['E2 total_mismatch']);
  });
});

describe('a discount column', () => {
  it.each([
    ['Discount', '100.00'],
    ['Discount', '-100.00'],
    ['Discount', '20%'],
    ['Discount (%)', '20'],
  ])('named %s with %s becomes a discount line', async (header, discount) => {
    const invoice = await importInvoice(`Amount;${header};Amount due`, `500.00;${discount};400.00`);

    expect(invoice).toMatchObject({
      amount: '400.00',
      lines: [
        { title: 'Fees', total: '500.00' },
        { title: 'Discount', total: '-100.00' },
      ],
    });
  });

  it.each(['', '0.00', '-'])('adds no line for %j', async discount => {
    const invoice = await importInvoice(
      'Item;Amount;Discount;Total',
      'Tuition;500;100;400',
      `Bus;45;${discount};45`,
    );

    expect(invoice.lines.map(line => line.title)).toEqual(['Tuition', 'Discount', 'Bus']);
  });
});

it('adds a line for each column that the manager names as an extra charge', async () => {
  const draft = await createDraft(manager, createLines('Fee;Lunch;Bus', ['300;40,50;-']));
  const columns = { A: 'externalId', B: 'title', C: 'dueDate', D: 'price' };
  await chooseColumns(manager, draft, { ...columns, E: 'charges', F: 'charges' });

  await runDraft(manager, draft);

  expect(await listStoredInvoices(student)).toMatchObject([
    { amount: '340.50', lines: [{ title: 'Fees' }, { title: 'Lunch' }] },
  ]);
});

describe('a measured line', () => {
  it.each([
    ['Water;7.4 m³;;2.10', 'Water (7.4 m³ × 2.10)', '15.54'],
    ['Water;7,4;m³;2,10', 'Water (7.4 m³ × 2.10)', '15.54'],
    ['Power;12,400;kWh;0.3142', 'Power (12,400 kWh × 0.3142)', '3896.08'],
    ['Power;12.400;;0,3142', 'Power (12,400 × 0.3142)', '3896.08'],
  ])('%s is stored as quantity 1 of %s', async (row, title, price) => {
    const invoice = await importInvoice('Item;Quantity;Unit;Price', row);

    expect(invoice.lines).toEqual([{ title, qty: 1, price, total: price }]);
  });

  it('accepts an amount that is the rounded product', async () => {
    const invoice = await importInvoice('Quantity;Price;Amount', '123;0.3142;38.65');

    expect(invoice.amount).toBe('38.65');
  });
});
