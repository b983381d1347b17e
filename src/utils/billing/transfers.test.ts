// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- Test data, not server code.
import qrCases from '../../../server/test/billing/transferQrCases.json';
import { createQrText } from './transferQrCode';
import { chooseReferences } from './transfers';

/** An invoice of `account` that is due on `day` of January. */
function createInvoice(account, day) {
  return {
    id: `${account}${day}`,
    billingAccountId: account,
    dueDate: `2027-01-${day}`,
    transferReference: `RF00${account}202700${day}`,
    accountTransferReference: `RF00${account}`,
  };
}

const [mia10, mia20, mia30] = [10, 20, 30].map(day => createInvoice('MIA', day));
const [leo15, leo25] = [15, 25].map(day => createInvoice('LEO', day));
const openInvoices = [mia10, leo15, mia20, leo25, mia30];

describe('chooseReferences', () => {
  it.each([
    ['one invoice', [mia10], ['RF00MIA20270010']],
    ["an account's earliest invoices", [mia10, mia20], ['RF00MIA']],
    ["two accounts' earliest invoices", [mia10, leo15, mia20], ['RF00MIA', 'RF00LEO']],
    ['a selection that skips an invoice', [mia10, mia30], ['RF00MIA20270010', 'RF00MIA20270030']],
    [
      "a selection that skips a sibling's invoice",
      [mia10, leo25],
      ['RF00MIA20270010', 'RF00LEO20270025'],
    ],
  ])('names %s exactly', (_name, invoices, references) => {
    expect(chooseReferences(invoices, openInvoices)).toEqual({ references, isExact: true });
  });

  it('names the invoices when a skipped one has the same due date', () => {
    const { references } = chooseReferences(
      [mia10, mia20],
      [mia10, mia20, { ...mia20, id: 'other' }],
    );

    expect(references).toEqual(['RF00MIA20270010', 'RF00MIA20270020']);
  });

  it('falls back to the account when the invoice references exceed 140 characters', () => {
    const invoices = Array.from({ length: 9 }, (_, index) => createInvoice('MIA', 11 + index));

    expect(chooseReferences(invoices, [mia10, ...invoices])).toEqual({
      references: ['RF00MIA'],
      isExact: false,
    });
  });
});

describe('createQrText', () => {
  const transfer = { ...qrCases.transfer, references: [qrCases.transfer.reference] };

  it.each(qrCases.cases)("equals the server's text for $name", ({ overrides, expectedText }) => {
    expect(createQrText({ ...transfer, ...overrides })).toBe(expectedText);
  });

  it('puts several references in the free-text line', () => {
    const text = createQrText({ ...transfer, references: ['RF00MIA', 'RF00LEO'] });

    expect(text.split('\n').slice(7)).toEqual(['EUR625.25', '', '', 'RF00MIA RF00LEO']);
  });
});
