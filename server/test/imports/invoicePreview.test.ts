import { describe, expect, it } from 'vitest';
import {
  chooseFormats,
  commitDraft,
  createDraft,
  INVOICE_HEADER,
  listErrors,
} from '../support/imports.js';
import { factories, requestAs } from '../support/testServer.js';

const FULL_HEADER = 'Student ID;Title;Due date;Item;Quantity;Price;Amount;Currency';

const manager = await factories.createManager();
await factories.createBillingAccount({ externalId: 'S-1' });
await factories.createBillingAccount({ externalId: 'S-2' });
await factories.createBillingAccount({ externalId: 'A-1', section: 'apartment' });

function previewPrices(prices) {
  const lines = prices.map((price, index) => `S-1;Fee ${index};2027-03-04;${price}`);
  return createDraft(manager, [INVOICE_HEADER, ...lines]);
}

function previewDates(dates) {
  const lines = dates.map((date, index) => `S-1;Fee ${index};${date};10`);
  return createDraft(manager, [INVOICE_HEADER, ...lines]);
}

describe('amount format', () => {
  it('is decided for the file, never for a cell', async () => {
    const draft = await previewPrices(['1.250,50', '2.000', '110,7', '12.34']);

    expect(draft.report.records.map(record => record.amount)).toEqual([
      '1250.50',
      '2000.00',
      '110.70',
    ]);
    expect(listErrors(draft)).toEqual(['D5 invalid_amount']);
  });

  it('is asked about when no amount shows it', async () => {
    const { questions } = await previewPrices(['85', '2.000']);

    expect(questions).toEqual([
      {
        name: 'decimalSeparator',
        example: '2.000',
        options: [
          { format: 'point', exampleValue: '2.00' },
          { format: 'comma', exampleValue: '2000.00' },
        ],
      },
    ]);
  });

  it('is asked about when the only certain amount would give others three decimals', async () => {
    const draft = await previewPrices(['1.250', '1.400', '12.50']);

    expect(draft.questions).toMatchObject([{ name: 'decimalSeparator', example: '1.250' }]);
    expect(draft.report).toBeUndefined();
  });

  it('is asked about with the exact value of a cell that has a fraction of a cent', async () => {
    const { questions } = await previewPrices(['1.459']);

    expect(questions[0].options[0]).toEqual({
      format: 'point',
      exampleValue: null,
      exactValue: '1.459',
    });
  });
});

describe('date format', () => {
  it('is decided for the file, never for a cell', async () => {
    const draft = await previewDates(['04/03/2027', '24/03/2027', '31/02/2027']);

    expect(draft.report.records.map(record => record.dueDate)).toEqual([
      '2027-03-04',
      '2027-03-24',
    ]);
    expect(listErrors(draft)).toEqual(['C4 invalid_date']);
  });

  it('is asked about when every date is valid in both orders', async () => {
    const draft = await previewDates(['04/03/2027', '05/03/2027']);

    expect(draft.questions).toMatchObject([{ name: 'dateOrder', example: '04/03/2027' }]);
    expect(draft.report).toBeUndefined();
  });

  it('is not asked about when both orders give the same dates', async () => {
    expect((await previewDates(['03/03/2027', '2027-04-05'])).questions).toEqual([]);
  });

  it.each([
    ['day_first', '2027-03-04'],
    ['month_first', '2027-04-03'],
  ])('follows the answer %s', async (dateOrder, dueDate) => {
    const { report } = await chooseFormats(manager, await previewDates(['04/03/2027']), {
      dateOrder,
    });

    expect(report.records).toMatchObject([{ dueDate }]);
  });
});

it('keeps the first answer when the second is given', async () => {
  const draft = await createDraft(manager, [INVOICE_HEADER, 'S-1;Fee;04/03/2027;2.000']);
  await chooseFormats(manager, draft, { dateOrder: 'month_first' });

  const { report } = await chooseFormats(manager, draft, { decimalSeparator: 'comma' });

  expect(report.records).toMatchObject([{ dueDate: '2027-04-03', amount: '2000.00' }]);
});

it.each([
  ['an unanswered question', '04/03/2027'],
  ['a row error', 'soon'],
])('rejects to commit a draft with %s', async (_description, date) => {
  const { body } = await commitDraft(manager, await previewDates([date])).expect(409);

  expect(body.code).toBe('import_not_ready');
});

it.each([
  [';Fee;2027-03-04;;;5', ['A2 required']],
  ['S-9;Fee;2027-03-04;;;5', ['A2 unknown_account']],
  ['A-1;Fee;2027-03-04;;;5', ['A2 unknown_account']],
  ['S\u0000;F\u0000;2027-03-04;;;5', ['A2 invalid', 'B2 invalid']],
  ['S-1;;0000-01-01;;;five', ['B2 required', 'C2 invalid_date', 'F2 invalid_amount']],
  [`S-1;${'x'.repeat(120)};2027-03-04;;;5`, []],
  [`S-1;${'x'.repeat(121)};2027-03-04;;;5`, ['B2 too_long']],
  ['S-1;Fee;2027-03-04;;0;5', ['E2 invalid_quantity']],
  ['S-1;Fee;2027-03-04;;-1;5', ['E2 invalid_quantity']],
  ['S-1;Fee;2027-03-04;;999999999;5', []],
  ['S-1;Fee;2027-03-04;;1000000000;5', ['E2 invalid_quantity']],
  ['S-1;Fee;2027-03-04;;1;33.3333', ['F2 invalid_amount']],
  ['S-1;Fee;2027-03-04;;2;0.1234567', ['F2 invalid_amount']],
  ['S-9;Fee;soon;;;5', ['A2 unknown_account', 'C2 invalid_date']],
  ['S-1;Fee;2027-03-04;;;-5', ['F2 negative_total']],
  ['S-1;Fee;2027-03-04;;;9999999999.99', []],
  ['S-1;Fee;2027-03-04;;;10000000000', ['F2 total_too_large']],
  ['S-1;Fee;2027-03-04;;2;9999999999.99', ['F2 total_too_large']],
  ['S-1;Fee;2027-03-04;;2;5;10;eur', []],
  ['S-1;Fee;2027-03-04;;2;5;11', ['G2 amount_mismatch']],
  ['S-1;Fee;2027-03-04;;2;;10', ['G2 price_required']],
  ['S-1;Fee;2027-03-04;;;5;;USD', ['H2 wrong_currency']],
])('gives the row %j the errors %j', async (line, expected) => {
  expect(listErrors(await createDraft(manager, [FULL_HEADER, line]))).toEqual(expected);
});

it("does not report a discount because its invoice's other row is invalid", async () => {
  const lines = ['S-1;Fee;2027-03-04;Tuition;1;n/a', 'S-1;Fee;2027-03-04;Discount;1;-5'];

  expect(listErrors(await createDraft(manager, [FULL_HEADER, ...lines]))).toEqual([
    'F2 invalid_amount',
  ]);
});

describe('a discount without its item', () => {
  const OTHER_LINES = ['S-2;Term;2027-03-04;Tuition;1;900', 'S-2;Term;2027-03-04;Discount;1;-50'];

  it.each([
    ['Trem;2027-03-04', 'Term;2027-03-04', ['B2 separated_discount']],
    ['Term;2027-03-04', 'Trem;2027-03-04', ['B3 separated_discount']],
    ['Term;2027-03-31', 'Term;2027-03-04', ['C2 separated_discount']],
    [';2027-03-04', 'Term;2027-03-04', ['B2 required']],
  ])('is reported for the item %s and the discount %s as %j', async (item, discount, expected) => {
    const lines = [`S-1;${item};Tuition;1;900`, `S-1;${discount};Discount;1;-50`];

    const draft = await createDraft(manager, [FULL_HEADER, ...lines, ...OTHER_LINES]);

    expect(listErrors(draft)).toEqual(expected);
  });
});

it('reports a discount that exceeds its invoice at the discount', async () => {
  const lines = ['S-1;Fee;2027-03-04;Tuition;1;90', 'S-1;Fee;2027-03-04;Discount;1;-500'];

  expect(listErrors(await createDraft(manager, [FULL_HEADER, ...lines]))).toEqual([
    'F3 negative_total',
  ]);
});

it('reports a row that was pasted twice', async () => {
  const line = 'S-1;Fee;2027-03-04;5';

  const { report } = await createDraft(manager, [INVOICE_HEADER, line, line]);

  expect(report.errors).toMatchObject([{ rowNumber: 3, code: 'repeated_item', otherRowNumber: 2 }]);
});

it.each([
  [50, []],
  [51, ['D52 too_many_items']],
])('gives an invoice of %i items the errors %j', async (length, expected) => {
  const lines = Array.from({ length }, (_, index) => `S-1;Fee;2027-03-04;Item ${index};1;5`);

  expect(listErrors(await createDraft(manager, [FULL_HEADER, ...lines]))).toEqual(expected);
});

it('counts every error, and lists the first 500', async () => {
  const { report } = await previewDates(Array(501).fill('soon'));

  expect(report.errorCount).toBe(501);
  expect(report.errors).toHaveLength(500);
});

it('counts the invoices that are already past due', async () => {
  expect((await previewDates(['2027-01-07', '2027-01-08'])).report.pastDueCount).toBe(1);
});

it('accepts a row added to its template, and skips the examples', async () => {
  const template = await requestAs(manager).get('/imports/template?section=school&kind=invoices');

  const { report } = await createDraft(manager, [template.text, 'S-1,Trip,2027-03-04,,,85.50']);

  expect(report).toMatchObject({ errorCount: 0, newCount: 1, totalAmount: '85.50' });
});
