import { expect, it } from 'vitest';
import {
  chooseColumns,
  createDraft,
  listColumnQuestions,
  listErrors,
  listStoredInvoices,
  runDraft,
} from '../support/imports.js';
import { factories } from '../support/testServer.js';

const COLUMNS = { A: 'externalId', B: 'title', C: 'dueDate', D: 'price', E: 'taxRate' };

const manager = await factories.createManager();

async function createTaxedDraft(header, cells) {
  const student = await factories.createBillingAccount();
  const draft = await createDraft(manager, [
    `Student ID;Title;Due date;Price;${header}`,
    `${student.externalId};Fees;2027-06-24;238;${cells}`,
  ]);
  return { student, draft };
}

it.each(['VAT rate', 'VAT %', 'Tax rate (%)', 'MwSt-Satz', 'Taux de TVA'])(
  'asks before it reads "%s" as an included tax rate',
  async header => {
    const { draft } = await createTaxedDraft(header, '19');

    expect(listColumnQuestions(draft)).toEqual(['weak_match taxRate E']);
  },
);

it.each([
  ['19', '19'],
  ['19.00%', '19'],
  ['7,5 %', '7.5'],
])('reads the cell "%s" as the rate %s', async (cell, rate) => {
  const { student, draft } = await createTaxedDraft('Tax rate', cell);
  await chooseColumns(manager, draft, COLUMNS);

  await runDraft(manager, draft);

  expect(await listStoredInvoices(student)).toMatchObject([
    { amount: '238.00', taxes: [{ rate }] },
  ]);
});

it("applies the rate to the row's discount", async () => {
  const { student, draft } = await createTaxedDraft('Tax rate;Discount', '19;119');
  await chooseColumns(manager, draft, { ...COLUMNS, F: 'discount' });

  await runDraft(manager, draft);

  expect(await listStoredInvoices(student)).toMatchObject([{ taxes: [{ taxAmount: '19.00' }] }]);
});

it.each(['0.19', '100', '-7', 'standard'])('rejects the rate "%s"', async cell => {
  const { draft } = await createTaxedDraft('Tax rate', cell);

  const checkedDraft = await chooseColumns(manager, draft, COLUMNS);

  expect(listErrors(checkedDraft)).toEqual(['E2 invalid_tax_rate']);
});
