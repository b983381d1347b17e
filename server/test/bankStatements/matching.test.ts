import { describe, expect, it } from 'vitest';
import { generateSchool } from '../../dev/bankStatements/generatedSchool.js';
import {
  evaluateTransfers,
  generateTransfers,
} from '../../dev/bankStatements/generatedTransfers.js';
import { groupBy } from '../../src/common/collections.js';
import { AccountIndex } from '../../src/modules/bankStatements/matching/accountIndex.js';
import { matchTransfer } from '../../src/modules/bankStatements/matching/matcher.js';
import { suggestTargets } from '../../src/modules/bankStatements/matching/suggestions.js';
import {
  createAccountReference,
  createInvoiceReference,
} from '../../src/modules/billing/transfers/transferReferences.js';
import { PAYER_IBAN } from '../support/bankStatements.js';

const accounts = [
  { id: 'mia', name: 'Mia Novak', payerNames: ['Elena Novak'] },
  { id: 'leo', name: 'Leo Novak', payerNames: ['Elena Novak'] },
  { id: 'jan', name: 'Jan Novak', payerNames: ['Petr Novak'] },
  { id: 'zoe', name: 'Müller, Zoë', payerNames: [] },
].map((account, index) => ({ ...account, section: 'school', accountNumber: 10_000_001 + index }));

const invoices = [
  ['mia', 'Tuition', '0142', '600.00'],
  ['mia', 'Trip', '0555', '85.00'],
  ['leo', 'Tuition', '0143', '540.00'],
  ['leo', 'Trip', '0556', '85.00'],
  ['jan', 'Tuition', '0871', '600.00'],
  ['jan', 'Trip', '0557', '85.00'],
  ['zoe', 'Tuition', '0192', '600.00'],
  ['zoe', 'Books', '1041', '32.00'],
].map(([billingAccountId, title, sequenceNumber, amountDue]) => ({
  id: `${billingAccountId} ${title}`,
  section: 'school',
  number: `SCH-2027-${sequenceNumber}`,
  billingAccountId,
  title,
  amountDue,
}));

const ibans = [{ iban: PAYER_IBAN, billingAccountId: 'zoe' }];
const context = {
  index: new AccountIndex('school', { accounts, invoices, ibans }),
  openInvoices: groupBy(invoices, invoice => invoice.billingAccountId),
};

function createTransfer(overrides) {
  return { amount: '600.00', payerName: 'R. Okafor', payerIban: null, text: '', ...overrides };
}

function listTargetIds({ targets }) {
  return targets.map(target => target.invoiceId ?? target.billingAccountId);
}

describe('matchTransfer', () => {
  it.each([
    ['a reference', { text: 'RF89SCH20270142' }, ['mia Tuition']],
    ['a broken reference in lower case', { text: 'fees rf8 9sch2027 0142 5b' }, ['mia Tuition']],
    [
      'a reference that stays valid with the month after it',
      { text: 'RF66SCH20271041 01.2027' },
      ['zoe Books'],
    ],
    ['an account reference', { text: createAccountReference(10_000_002) }, ['leo']],
    [
      'several references',
      { text: `RF89SCH20270142 ${createInvoiceReference('SCH-2027-0143')}` },
      ['mia Tuition', 'leo Tuition'],
    ],
    [
      'an overpayment with a reference and its own number',
      { text: 'SCH-2027-0142 RF89SCH20270142', amount: '700.00' },
      ['mia Tuition'],
    ],
    ['a number and a surname', { text: 'SCH-2027-0192', payerName: 'K MUELLER' }, ['zoe Tuition']],
    ['a number and an IBAN', { text: 'sch 2027/0192', payerIban: PAYER_IBAN }, ['zoe Tuition']],
    [
      "siblings' numbers with their total",
      { text: 'SCH-2027-0142, SCH-2027-0143', payerName: 'E. Novak', amount: '1140.00' },
      ['mia Tuition', 'leo Tuition'],
    ],
    [
      'a part payment with a number',
      { text: 'SCH-2027-0192', payerName: 'K. Müller', amount: '50.00' },
      ['zoe Tuition'],
    ],
    [
      'a number and a name in the text',
      { text: 'MULLER SCH-2027-0192', payerName: null },
      ['zoe Tuition'],
    ],
  ])('matches %s', (_description, overrides, expectedIds) => {
    const match = matchTransfer(createTransfer(overrides), context);

    expect(match.isComplete).toBe(true);
    expect(listTargetIds(match)).toEqual(expectedIds);
  });

  it.each([
    ['a number from an unknown payer', { text: 'SCH-2027-0192' }],
    ["another family's number", { text: 'SCH-2027-0192', payerName: 'Elena Novak' }],
    ["a namesake's number", { text: 'SCH-2027-0871', payerName: 'Elena Novak' }],
    [
      "a number beside a sibling's invoice of the same amount",
      { text: 'SCH-2027-0555', payerName: 'Elena Novak', amount: '85.00' },
    ],
    [
      "a part payment whose number is similar to a sibling's",
      { text: 'SCH-2027-0143', payerName: 'Elena Novak', amount: '50.00' },
    ],
    [
      "two numbers, of which one is similar to a sibling's of the same amount",
      { text: 'SCH-2027-0142 SCH-2027-0556', payerName: 'Elena Novak', amount: '685.00' },
    ],
    [
      'a reference and its mistyped number',
      { text: 'RF89SCH20270142 SCH-2027-0143', payerName: 'Elena Novak', amount: '650.00' },
    ],
    [
      "a mistyped reference that names a sibling's invoice",
      { text: 'RF89SCH20270143', payerName: 'Elena Novak', amount: '540.00' },
    ],
    ['a reference without an invoice', { text: createInvoiceReference('SCH-2027-9999') }],
    ['the number of a credit note', { text: 'CN-SCH-2027-0192', payerName: 'K. Müller' }],
    [
      'two references, of which one is mistyped',
      { text: 'RF89SCH20270142 RF00SCH20270143', amount: '1140.00' },
    ],
  ])('does not match %s', (_description, overrides) => {
    expect(matchTransfer(createTransfer(overrides), context).isComplete).toBe(false);
  });

  it("chooses the payer's invoice when a reference is valid for two", () => {
    const otherInvoice = { ...invoices[0], number: 'SCH-2027-104101' };
    const records = { accounts, invoices: [...invoices, otherInvoice], ibans };
    const index = new AccountIndex('school', records);
    const transfer = createTransfer({ text: 'RF66SCH20271041 01.2027', payerName: 'K. Müller' });

    const match = matchTransfer(transfer, { ...context, index });

    expect(listTargetIds(match)).toEqual(['zoe Books']);
  });
});

describe('suggestTargets', () => {
  it.each([
    ['known_iban', { payerIban: PAYER_IBAN, amount: '100.00' }, ['zoe']],
    ['name_and_amount', { payerName: 'NOVAK ELENA' }, ['mia Tuition']],
    ['name_and_amount', { payerName: 'E. Novak', amount: '85.00', text: 'for Leo' }, ['leo Trip']],
    ['name_and_amount', { text: 'Zoe Mueller' }, ['zoe Tuition']],
    ['name_and_amount', { payerName: 'Elena Novak', amount: '685.00' }, ['mia']],
    [
      'name_and_amount',
      { payerName: 'Elena Novak', amount: '1140.00' },
      ['mia Tuition', 'leo Tuition'],
    ],
    [
      'name_and_amount',
      { payerName: 'Elena Novak', amount: '85.00', text: 'SCH-2027-0556' },
      ['leo Trip'],
    ],
    ['name_and_amount', { payerName: 'Elena Novak', amount: '1310.00' }, ['mia', 'leo']],
    [
      'name_and_amount',
      { payerName: 'E. Novak', amount: '170.00', text: 'SCH-2027-0555 SCH-2027-0556' },
      ['mia Trip', 'leo Trip'],
    ],
    ['similar_number', { text: 'SCH-2027-0192' }, ['zoe Tuition']],
    [
      'similar_number',
      { payerName: 'Elena Novak', amount: '50.00', text: 'RF89SCH20270412' },
      ['mia Tuition'],
    ],
    [
      'partial_reference',
      { payerName: 'Elena Novak', amount: '1140.00', text: 'RF89SCH20270142 RF00SCH20270143' },
      ['mia Tuition', 'leo Tuition'],
    ],
  ])('gives the reason %s for %j', (reason, overrides, expectedIds) => {
    const suggestion = suggestTargets(createTransfer(overrides), context);

    expect(suggestion.reason).toBe(reason);
    expect(listTargetIds(suggestion)).toEqual(expectedIds);
  });

  it.each([
    ['siblings who owe the same', { payerName: 'Elena Novak', amount: '85.00' }],
    ['namesakes who owe the same', { payerName: 'A. Novak' }],
    ['a name without its amount', { payerName: 'K. Müller', amount: '10.00' }],
    ['an amount without a name', { amount: '540.00' }],
  ])('suggests nothing for %s', (_description, overrides) => {
    expect(suggestTargets(createTransfer(overrides), context)).toBeUndefined();
  });
});

describe('1,000 generated transfers', () => {
  const school = generateSchool(400, 3);
  const results = evaluateTransfers(school, generateTransfers(school, 1000));

  it('have no wrong match', () => {
    expect(results.filter(result => result.outcome === 'wrongMatch')).toEqual([]);
  });

  it('are matched whenever the reference is intact', () => {
    const intactResults = results.filter(result => result.style.hasIntactReference);

    expect(new Set(intactResults.map(result => result.outcome))).toEqual(new Set(['matched']));
  });
});
