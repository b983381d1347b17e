import { beforeEach, describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { DAY_MS } from '../../src/common/dates.js';
import {
  deleteStatements,
  listTransfers,
  postStatement,
  postStatementAction,
  uploadStatement,
} from '../support/bankStatements.js';
import { createColumnChoice, listColumnQuestions, listErrors } from '../support/imports.js';
import { clock, db, factories, requestAs, runJob } from '../support/testServer.js';

const HEADER = 'Date,Name,Reference,Amount';
const ROWS = '2026-12-14,Zoë Müller,Trip,1250.50\n2026-12-15,Bakery,Bread,-20.00';
const UNKNOWN_HEADERS_FILE = `When,Who,Why,How much\n${ROWS}`;
const COLUMNS = { A: 'date', B: 'payerName', C: 'text', D: 'amount' };
const TRANSFER = {
  bookedOn: '2026-12-14',
  payerName: 'Zoë Müller',
  text: 'Trip',
  amount: '1250.50',
};

let manager;

beforeEach(async () => {
  await deleteStatements();
  manager = await factories.createManager();
});

async function chooseColumns(statement, choice) {
  return (await postStatementAction(manager, statement, 'choose-columns', choice).expect(200)).body;
}

it.each([
  ['a signed amount', `${HEADER}\n${ROWS}`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\n${ROWS}\n`.replaceAll('\n', '\r\n')],
  ['title rows', `Linden Bank\nAccount,12345\n\n${HEADER}\n${ROWS}`],
  ['a total', `${HEADER}\n${ROWS}\nTotal,,,1230.50`],
  ['balance rows', `${HEADER}\n2026-12-01,,Opening balance,900.00\n${ROWS}\n,,Balance,2130.50`],
  ['a note', `${HEADER}\n${ROWS}\nExported on 31 December 2026`],
  ['a pending row without a date', `${HEADER}\nPending,Liam,Books,32.00\n${ROWS}`],
  ['an original currency', `${HEADER},Original currency\n2026-12-14,Zoë Müller,Trip,1250.50,USD`],
  [
    'a kind of booking beside signed amounts',
    `${HEADER},Art\n2026-12-14,Zoë Müller,Trip,1250.50,Gutschrift\n2026-12-15,Bakery,Bread,-20.00,Lastschrift`,
  ],
  ['month names', `${HEADER}\n14 Dec 2026,Zoë Müller,Trip,"€1,250.50"`],
  [
    'semicolons and decimal commas',
    'Buchungstag;Wertstellung;Auftraggeber;Verwendungszweck;Betrag\n14.12.26;13.12.26;Zoë Müller;Trip;1.250,50',
  ],
  [
    'debit and credit columns',
    'Date,Name,Details,Paid out,Paid in,Balance\n2026-12-14,Zoë Müller,Trip,,1250.50,1.00\n2026-12-15,Bakery,Bread,20.00,,2.00',
  ],
  [
    'a column for the direction',
    'Date,Name,Details,Amount,Credit/Debit\n2026-12-14,Zoë Müller,Trip,1250.50,CR\n2026-12-15,Bakery,Bread,20.00,DR',
  ],
])('reads a CSV file with %s', async (_description, content) => {
  const statement = await uploadStatement(manager, content);

  expect(await listTransfers(manager, statement)).toMatchObject([TRANSFER]);
});

it('reads a workbook with typed dates and numbers', async () => {
  const date = { value: new Date('2026-12-14'), format: 'dd/mm/yyyy' };
  const rows = [HEADER.split(','), [date, 'Zoë Müller', 'Trip', 1250.5]];

  const statement = await uploadStatement(manager, await writeXlsxFile(rows).toBuffer());

  expect(await listTransfers(manager, statement)).toMatchObject([TRANSFER]);
});

it('reads a transfer whose text is "Balance"', async () => {
  const statement = await uploadStatement(
    manager,
    `${HEADER}\n2026-12-14,Zoë Müller,Balance,10.00`,
  );

  expect(statement.creditCount).toBe(1);
});

it.each([
  ['a column', `${HEADER},Currency\n2026-12-14,Zoë,Trip,85.00,USD`],
  ['the amount', `${HEADER}\n2026-12-14,Zoë,Trip,$85.00`],
])('skips a transfer with another currency in %s', async (_description, content) => {
  const statement = await uploadStatement(manager, content);

  expect(statement).toMatchObject({ creditCount: 1, otherCurrencyCount: 1, transferCount: 0 });
});

it('skips a transfer with another currency in the header', async () => {
  const statement = await uploadStatement(manager, `${HEADER} (GBP)\n2026-12-14,Zoë,Trip,85.00`);

  const result = await chooseColumns(statement, createColumnChoice(COLUMNS));

  expect(result).toMatchObject({ otherCurrencyCount: 1, transferCount: 0 });
});

describe('the encoding', () => {
  const content = Buffer.from(`${HEADER}\n2026-12-14,Zoë Müller,Trip,1250.50 \x80`, 'latin1');

  it('is UTF-8 by default', async () => {
    const response = await postStatement(manager, content);

    expect(response.body).toMatchObject({ status: 422, code: 'import_invalid_encoding' });
  });

  it('can be chosen', async () => {
    const statement = await uploadStatement(manager, content, { encoding: 'windows-1252' });

    expect(await listTransfers(manager, statement)).toMatchObject([TRANSFER]);
  });
});

describe('a question', () => {
  it.each([
    ['a status', 'Status', 'Booked', 'Pending', 'row_filter E'],
    ['a direction under an unknown header', 'Art', 'H', 'S', 'weak_match direction E'],
    ['the type of unsigned amounts', 'Type', 'Transfer', 'Card payment', 'row_filter E'],
    ['references under an unknown header', 'Info', 'RF89SCH20270142', '', 'weak_match text E'],
  ])('is asked about %s', async (_description, header, firstValue, secondValue, expected) => {
    const rows = [firstValue, secondValue].map(value => `2026-12-14,Zoë,Trip,85.00,${value}`);

    const statement = await uploadStatement(manager, [`${HEADER},${header}`, ...rows].join('\n'));

    expect(listColumnQuestions(statement.table)).toEqual([expected]);
  });

  it('about a status leaves out the pending rows', async () => {
    const statement = await uploadStatement(
      manager,
      `${HEADER},Status\n2026-12-14,Zoë,Trip,85.00,Pending`,
    );

    const result = await chooseColumns(statement, statement.table.mapping.choice);

    expect(result).toMatchObject({ creditCount: 0, pendingCount: 1 });
  });

  it('decides an ambiguous date', async () => {
    const statement = await uploadStatement(manager, `${HEADER}\n03/12/2026,Zoë,Trip,85.00`);

    await postStatementAction(manager, statement, 'choose-formats', { dateOrder: 'month_first' });

    expect(await listTransfers(manager, statement)).toMatchObject([{ bookedOn: '2026-03-12' }]);
  });

  it('blocks the commit', async () => {
    const statement = await uploadStatement(manager, UNKNOWN_HEADERS_FILE);

    const response = await postStatementAction(manager, statement, 'commit');

    expect(response.body).toMatchObject({ status: 409, code: 'import_not_ready' });
  });

  it('expires with its file after a day', async () => {
    const statement = await uploadStatement(manager, UNKNOWN_HEADERS_FILE);
    clock.advanceTime(DAY_MS + 1);

    await runJob('expire_bank_statements');

    expect((await requestAs(manager).get(`/bank-statements/${statement.id}`)).status).toBe(404);
  });
});

describe('chosen columns', () => {
  let statement;

  beforeEach(async () => {
    const unreadStatement = await uploadStatement(manager, UNKNOWN_HEADERS_FILE);
    statement = await chooseColumns(unreadStatement, createColumnChoice(COLUMNS));
  });

  it('apply to the next file with the same headers', async () => {
    expect((await uploadStatement(manager, UNKNOWN_HEADERS_FILE)).creditCount).toBe(1);
  });

  it('are forgotten when their statement is deleted', async () => {
    await requestAs(manager).delete(`/bank-statements/${statement.id}`).expect(204);

    const { table } = await uploadStatement(manager, UNKNOWN_HEADERS_FILE);

    expect(table.mapping.isConfirmed).toBe(false);
  });

  it('leave neither the file nor its outgoing entries in the database', async () => {
    const statements = await db.selectFrom('bankStatements').selectAll().execute();
    const transfers = await db.selectFrom('bankTransfers').selectAll().execute();

    expect(JSON.stringify([statements, transfers])).not.toContain('Bakery');
  });
});

it.each([
  ['an invalid date', '2026-02-31,Zoë,Trip,85.00', 'A4 invalid_date'],
  ['an invalid amount', '2026-12-16,Zoë,Trip,85.0O', 'D4 invalid_amount'],
  ['a missing amount', '2026-12-16,Zoë,Trip,', 'D4 required'],
])('reports %s, and reads no transfer', async (_description, row, expectedError) => {
  const statement = await uploadStatement(manager, `${HEADER}\n${ROWS}\n${row}`);

  expect(listErrors({ report: statement.table })).toEqual([expectedError]);
  expect(statement.transferCount).toBe(0);
});

it('reports a currency that it does not know', async () => {
  const { table } = await uploadStatement(
    manager,
    `${HEADER},Currency\n2026-12-14,Zoë,Trip,85.00,Euros`,
  );

  expect(listErrors({ report: table })).toEqual(['E2 invalid_currency']);
});
