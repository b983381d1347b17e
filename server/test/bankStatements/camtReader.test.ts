import { describe, expect, it } from 'vitest';
import { formatCamt } from '../../dev/bankStatements/camtWriter.js';
import { readCamt } from '../../src/modules/bankStatements/readers/camtReader.js';
import { PAYER_IBAN } from '../support/bankStatements.js';

const ENTRY = {
  bookedOn: '2026-12-03',
  amount: '85.00',
  payerName: 'Zoë Müller',
  payerIban: PAYER_IBAN,
  text: 'Trip & lunch',
  bankId: 'B1',
};
const STATEMENT = formatCamt([ENTRY]);

function readFirstEntry(xml) {
  return readCamt(xml).entries[0];
}

/** An entry of 85.00 with one transaction for each of `amounts`. */
function formatBatch(amounts) {
  const details = amounts.map(
    amount =>
      `<TxDtls><Amt Ccy="EUR">${amount}</Amt><RmtInf><Ustrd>Part ${amount}</Ustrd></RmtInf></TxDtls>`,
  );
  return STATEMENT.replace(/<TxDtls>.*<\/TxDtls>/s, details.join(''));
}

it.each([
  ['camt.052', 'BkToCstmrAcctRpt', 'Rpt'],
  ['camt.053', 'BkToCstmrStmt', 'Stmt'],
  ['camt.054', 'BkToCstmrDbtCdtNtfctn', 'Ntfctn'],
])('reads %s', (format, messageName, reportName) => {
  const xml = STATEMENT.replaceAll('BkToCstmrStmt', messageName).replace(/\bStmt\b/g, reportName);

  expect(readCamt(xml)).toMatchObject({
    format: `${format}.001.08`,
    entries: [ENTRY],
    hasBalanceMismatch: false,
  });
});

it.each([
  ['the elements of version 2', /<\/?Pty>|<Cd>(?=BOOK)|(?<=BOOK)<\/Cd>/g, ''],
  ['namespace prefixes', /<(\/?)(?=[A-Z])/g, '<$1ns2:'],
  ['a booking time', '<Dt>2026-12-03</Dt>', '<DtTm>2026-12-03T23:30:00+01:00</DtTm>'],
  ['five decimals', /85\.00/g, '85.00000'],
  ['no decimals', /85\.00/g, '85'],
  ['a character reference', 'ü', '&#252;'],
  ['a message in two lines', 'Trip ', 'Trip</Ustrd><Ustrd>'],
])('reads the same entry with %s', (_description, pattern, replacement) => {
  expect(readFirstEntry(STATEMENT.replace(pattern, replacement))).toMatchObject(ENTRY);
});

it('reads a structured reference', () => {
  const reference = '<Strd><CdtrRefInf><Ref>RF89SCH20270142</Ref></CdtrRefInf></Strd>';

  const entry = readFirstEntry(STATEMENT.replace(/<Ustrd>.*<\/Ustrd>/, reference));

  expect(entry.text).toBe('RF89SCH20270142');
});

it('reads a reference in the end-to-end id', () => {
  const entry = readFirstEntry(STATEMENT.replace('NOTPROVIDED', 'RF89SCH20270142'));

  expect(entry.text).toBe('Trip & lunch RF89SCH20270142');
});

it('only counts a pending entry', () => {
  const statement = readCamt(formatCamt([{ ...ENTRY, status: 'PDNG' }]));

  expect(statement).toMatchObject({ entries: [], pendingCount: 1 });
});

it('flags a reversal', () => {
  const entry = readFirstEntry(formatCamt([{ ...ENTRY, amount: '-85.00', isReversal: true }]));

  expect(entry).toMatchObject({ amount: '-85.00', flag: 'reversal' });
});

describe('a batch', () => {
  it('is split when its transactions add up', () => {
    expect(readCamt(formatBatch(['60.00', '25.00'])).entries).toMatchObject([
      { amount: '60.00', text: 'Part 60.00' },
      { amount: '25.00', text: 'Part 25.00' },
    ]);
  });

  it('is split by the instructed amounts when it has no others', () => {
    const xml = formatBatch(['60.00', '25.00']).replace(
      /(?<=<TxDtls>)<Amt.*?<\/Amt>/g,
      '<AmtDtls><InstdAmt>$&</InstdAmt></AmtDtls>',
    );

    expect(readCamt(xml).entries.map(entry => entry.amount)).toEqual(['60.00', '25.00']);
  });

  it.each([
    ['do not add up', ['60.00', '20.00']],
    ['lack an amount', ['85.00', '']],
  ])('stays whole when its transactions %s', (_description, amounts) => {
    expect(readCamt(formatBatch(amounts)).entries).toMatchObject([
      { amount: '85.00', flag: 'batch' },
    ]);
  });
});
