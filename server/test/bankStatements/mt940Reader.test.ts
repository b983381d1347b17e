import { expect, it } from 'vitest';
import { readMt940 } from '../../src/modules/bankStatements/readers/mt940Reader.js';
import { formatMt940, PAYER_IBAN } from '../support/bankStatements.js';

const CREDIT_LINE = ':61:2612031203C85,00NTRFNONREF//B1';

function readFirstEntry(lines) {
  return readMt940(formatMt940(lines)).entries[0];
}

it.each([
  ['C', '85.00', undefined],
  ['D', '-85.00', undefined],
  ['RC', '-85.00', 'reversal'],
  ['RD', '85.00', 'reversal'],
])('reads the mark %s as %s', (mark, amount, flag) => {
  expect(readFirstEntry([`:61:261203${mark}85,NTRFNONREF`])).toMatchObject({ amount, flag });
});

it.each([
  ['2612021203', '2026-12-03'],
  ['2612310102', '2027-01-02'],
  ['2701021231', '2026-12-31'],
])('reads the dates %s as booked on %s', (dates, bookedOn) => {
  expect(readFirstEntry([`:61:${dates}C85,NTRFNONREF`]).bookedOn).toBe(bookedOn);
});

it.each([
  [
    'numbered subfields',
    `:86:166?00GUTSCHRIFT?20EREF+77?21SVWZ+Museum trip for Mia an?22d Leo\r\n?31${PAYER_IBAN}?32Elena Novak`,
  ],
  [
    'subfields with another separator',
    `:86:020~00VE02~20Museum trip for\r\n~21Mia and Leo~32Elena Novak~38${PAYER_IBAN}`,
  ],
  [
    'named subfields',
    `:86:/IBAN/${PAYER_IBAN}/NAME/Elena Novak/REMI/Museum t\r\nrip for Mia and Leo/EREF/77`,
  ],
  [
    'a counterparty subfield',
    `:86:/CNTP/${PAYER_IBAN}/TESTDEXX/Elena Novak///REMI/USTD//Museum trip for Mia and Leo/`,
  ],
])('reads the payer and the message from %s', (_description, details) => {
  expect(readFirstEntry([CREDIT_LINE, details])).toMatchObject({
    payerName: 'Elena Novak',
    payerIban: PAYER_IBAN,
    text: 'Museum trip for Mia and Leo',
  });
});

it.each([
  ['a date with slashes', [':86:/NAME/Novak/REMI/Trip 14/12/2026/EREF/77'], 'Trip 14/12/2026'],
  ['several fields 86', [':86:Novak', ':86:RF89SCH20270142'], 'Novak RF89SCH20270142'],
  ['a line that starts with a brace', [':86:Trip', '{Mia}'], 'Trip {Mia}'],
  ['a line that starts like a field', [':86:Sent at 12', ':45:10'], 'Sent at 12 :45:10'],
])('reads the whole message with %s', (_description, lines, expectedText) => {
  expect(readFirstEntry([CREDIT_LINE, ...lines]).text).toBe(expectedText);
});

it('reads a payer after more than 390 characters', () => {
  const details = `:86:166?20${'Trip '.repeat(80)}?32Elena Novak`;

  expect(readFirstEntry([CREDIT_LINE, details]).payerName).toBe('Elena Novak');
});

it('leaves an entry without field 86 without a text', () => {
  const { entries } = readMt940(formatMt940([CREDIT_LINE, CREDIT_LINE, ':86:Trip']));

  expect(entries.map(entry => entry.text)).toEqual(['', 'Trip']);
});

it('keeps unstructured details whole, and finds their IBAN', () => {
  const text = `ELENA NOVAK ${PAYER_IBAN} TRIP`;

  expect(readFirstEntry([CREDIT_LINE, `:86:${text}`])).toMatchObject({
    text,
    payerIban: PAYER_IBAN,
  });
});

it('reads a reference in field 61', () => {
  const entry = readFirstEntry([':61:261203C85,NTRFRF89SCH20270142', ':86:Trip']);

  expect(entry.text).toBe('Trip RF89SCH20270142');
});

it('reads several statements in SWIFT envelopes', () => {
  const message = `{1:F01TESTDEXXAXXX0000000000}{2:I940TESTDEXXN}{4:\r\n${formatMt940([CREDIT_LINE])}}\r\n`;

  expect(readMt940(message.repeat(2)).entries).toHaveLength(2);
});

it.each([
  ['85,00', false],
  ['85,01', true],
])('compares the entries with a closing balance of %s', (closingBalance, isMismatch) => {
  expect(readMt940(formatMt940([CREDIT_LINE], closingBalance)).hasBalanceMismatch).toBe(isMismatch);
});
