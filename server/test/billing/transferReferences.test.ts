import { describe, expect, it } from 'vitest';
import {
  createAccountReference,
  createInvoiceReference,
  createReference,
  findReferences,
  formatReference,
  isValidReference,
} from '../../src/modules/billing/transfers/transferReferences.js';

const SPRING_TERM = { kind: 'invoice', section: 'school', invoiceNumber: 'SCH-2027-0142' };

describe('a transfer reference', () => {
  it("equals the standard's published example", () => {
    expect(createReference('539007547034')).toBe('RF18539007547034');
  });

  it('is computed over the invoice number', () => {
    expect(createInvoiceReference('SCH-2027-0142')).toBe('RF89SCH20270142');
  });

  it('is printed in groups of four', () => {
    expect(formatReference('RF89SCH20270142')).toBe('RF89 SCH2 0270 142');
  });

  it.each([
    ['RF18 5390 0754 7034', true],
    ['rf89sch20270142', true],
    ['RF89SCH20270143', false],
    ['RF89SCH20270124', false],
    ['RF89', false],
  ])('%s has validity %s', (text, isValid) => {
    expect(isValidReference(text)).toBe(isValid);
  });
});

describe('findReferences', () => {
  it.each([
    'RF89SCH20270142',
    'rf89 sch2 0270 142',
    'Mia R\r\nF89SC\nH202701\n42 thanks',
    'SVWZ+RF89SCH20270142ABWA+Novak',
    'RF89 SCH-2027-0142',
    'RF89SCH20270142 15 01 2027',
    'RF89SCH202701422027',
    'RF89SCH20270142 RF89SCH20270142',
  ])('finds the invoice in %j', text => {
    expect(findReferences(text)).toEqual([SPRING_TERM]);
  });

  it.each(['RF89SCH20270143', 'RF98SCH20270142', 'SCH-2027-0142', 'RF18539007547034', ''])(
    'finds nothing in %j',
    text => {
      expect(findReferences(text)).toEqual([]);
    },
  );

  it('finds a five-digit sequence number before another number', () => {
    const text = `${formatReference(createInvoiceReference('OFF-2027-12345'))} 2027`;

    expect(findReferences(text)).toEqual([
      { kind: 'invoice', section: 'office', invoiceNumber: 'OFF-2027-12345' },
    ]);
  });

  it('does not shorten a sequence number to make its check digits valid', () => {
    expect(findReferences(`${createInvoiceReference('SCH-2027-1234')}5`)).toEqual([]);
  });

  it('finds nothing when the check digits are valid with and without the last group', () => {
    const reference = createInvoiceReference('SCH-2027-100054');

    expect(isValidReference(reference.slice(0, -1))).toBe(true);
    expect(findReferences(formatReference(reference))).toEqual([]);
  });

  it('lists adjacent account and invoice references in order', () => {
    expect(findReferences(`${createAccountReference(10000007)}RF89SCH20270142`)).toEqual([
      { kind: 'account', accountNumber: 10000007 },
      SPRING_TERM,
    ]);
  });
});
