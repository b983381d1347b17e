import { beforeEach, describe, expect, it } from 'vitest';
import { formatCamt } from '../../dev/bankStatements/camtWriter.js';
import {
  MT940_MAX_LINE_COUNT,
  XML_MAX_ELEMENT_COUNT,
  XML_TEXT_MAX_LENGTH,
} from '../../src/modules/bankStatements/bankStatements.limits.js';
import { IMPORT_LIMITS } from '../../src/modules/imports/imports.limits.js';
import {
  deleteStatements,
  formatMt940,
  importEntries,
  listTransfers,
  postStatement,
  uploadEntries,
  uploadStatement,
  uploadTransfer,
} from '../support/bankStatements.js';
import { getBalance } from '../support/ledger.js';
import { capturePushMessage } from '../support/push.js';
import { db, factories, requestAs } from '../support/testServer.js';

const ENTRY = { bookedOn: '2026-12-03', amount: '85.00', payerName: 'Zoë Müller', text: 'Trip' };
const CAMT = formatCamt([ENTRY]);
const MT940_LINE = ':61:261203C85,NTRFNONREF';
const EXCESSIVE_COUNT = IMPORT_LIMITS.importMaxRowCount + 1;

let manager;

beforeEach(async () => {
  await deleteStatements();
  manager = await factories.createManager();
});

async function getSummary() {
  return (await requestAs(manager).get('/bank-statements/summary?section=school')).body;
}

it('counts every kind of entry', async () => {
  const { invoice } = await factories.createParentWithInvoice({ amount: '600.00' });

  const statement = await uploadEntries(manager, [
    { invoice },
    { amount: '50.00' },
    { amount: '7.00', currency: 'CHF' },
    { amount: '-20.00' },
    { status: 'PDNG' },
  ]);

  expect(statement).toMatchObject({
    status: 'draft',
    creditCount: 3,
    creditTotal: '657.00',
    transferTotal: '650.00',
    matchedCount: 1,
    reviewCount: 1,
    skippedCount: 3,
    duplicateCount: 0,
    warnings: [],
  });
});

it('records nothing before the commit', async () => {
  const { parent, invoice } = await factories.createParentWithInvoice({ amount: '600.00' });

  await uploadEntries(manager, [{ invoice }]);

  expect((await getBalance(parent, parent.billingAccountId)).amountDue).toBe('600.00');
});

it.each([
  ['another IBAN', formatCamt([ENTRY], 'DE09000000000000000001'), 'other_account'],
  ['balances that do not add up', CAMT.replace('85.00', '86.00'), 'balance_mismatch'],
])('warns of %s', async (_description, content, warning) => {
  expect((await uploadStatement(manager, content)).warnings).toEqual([warning]);
});

it("prefers the file's declared encoding to the chosen one", async () => {
  const content = Buffer.from(CAMT.replace('UTF-8', 'ISO-8859-1'), 'latin1');

  const statement = await uploadStatement(manager, content, { encoding: 'windows-1251' });

  expect(await listTransfers(manager, statement)).toMatchObject([ENTRY]);
});

it('replaces the control characters in a text', async () => {
  expect((await uploadTransfer(manager, { text: 'Trip\0\nMia' })).text).toBe('Trip Mia');
});

it.each([
  ['a truncated camt file', CAMT.slice(0, CAMT.indexOf('</Stmt>')), 'bank_statement_damaged'],
  ['a truncated MT940 file', formatMt940([MT940_LINE]).split(':62F:')[0], 'bank_statement_damaged'],
  [
    'an MT940 file without its last page',
    formatMt940([MT940_LINE]).replace(':62F:', ':62M:'),
    'bank_statement_damaged',
  ],
  ['a truncated CSV file', 'Date,Amount,Text\n2026-12-14,12', 'bank_statement_damaged'],
  ['an invalid amount', CAMT.replaceAll('85.00', '85,00'), 'bank_statement_damaged'],
  ['an invalid date', formatMt940([':61:261303C85,NTRFNONREF']), 'bank_statement_damaged'],
  ['deep nesting', '<a>'.repeat(100) + '</a>'.repeat(100), 'bank_statement_damaged'],
  ['too many elements', `<a>${'<a/>'.repeat(XML_MAX_ELEMENT_COUNT)}</a>`, 'bank_statement_damaged'],
  [
    'an excessive text',
    CAMT.replace('Trip', 'x'.repeat(XML_TEXT_MAX_LENGTH)),
    'bank_statement_damaged',
  ],
  [
    'too many MT940 lines',
    formatMt940([MT940_LINE, ':86:\n'.repeat(MT940_MAX_LINE_COUNT)]),
    'bank_statement_damaged',
  ],
  [
    'XML entities',
    CAMT.replace('<Document', '<!DOCTYPE Document [<!ENTITY name "Novak">]><Document'),
    'bank_statement_has_entities',
  ],
  [
    'another XML message',
    '<Document><CstmrCdtTrfInitn/></Document>',
    'bank_statement_unknown_format',
  ],
  ['a false encoding declaration', Buffer.from(CAMT, 'latin1'), 'bank_statement_wrong_encoding'],
  [
    'too many camt entries',
    '<Ntry></Ntry>'.repeat(EXCESSIVE_COUNT),
    'bank_statement_too_many_entries',
  ],
  [
    'too many transfers in a batch',
    CAMT.replace('<TxDtls>', `${'<TxDtls/>'.repeat(EXCESSIVE_COUNT)}<TxDtls>`),
    'bank_statement_too_many_entries',
  ],
  [
    'too many MT940 entries',
    formatMt940(Array(EXCESSIVE_COUNT).fill(MT940_LINE)),
    'bank_statement_too_many_entries',
  ],
  [
    'too many CSV rows',
    `Date,Text,Amount${'\n2026-12-14,Trip,1'.repeat(EXCESSIVE_COUNT)}`,
    'bank_statement_too_many_entries',
  ],
  ['a file over 10 MB', Buffer.alloc(IMPORT_LIMITS.importFileMaxBytes + 1), 'file_too_large'],
  ['an empty file', '', 'import_no_rows'],
])('rejects %s, and stores nothing', async (_description, content, code) => {
  const response = await postStatement(manager, content);

  expect(response.body.code).toBe(code);
  expect(await db.selectFrom('bankStatements').select('id').execute()).toEqual([]);
});

it("tells the section's other managers", async () => {
  const otherManager = await factories.createManager();

  const message = await capturePushMessage(otherManager, () => uploadStatement(manager, CAMT));

  expect(message.topics).toEqual(['invoices']);
});

describe('the summary', () => {
  it('has the latest date and the waiting transfers of all statements', async () => {
    const { invoice } = await factories.createParentWithInvoice();
    await uploadEntries(manager, [{ invoice, bookedOn: '2026-12-20' }]);
    await uploadEntries(manager, [{ bookedOn: '2026-11-05' }]);

    expect(await getSummary()).toEqual({ lastDate: '2026-12-20', matchedCount: 1, reviewCount: 1 });
  });

  it('ignores a statement in another currency', async () => {
    const { invoice } = await factories.createParentWithInvoice();

    await uploadEntries(manager, [{ invoice, currency: 'CHF' }]);

    expect(await getSummary()).toEqual({ lastDate: null, matchedCount: 0, reviewCount: 0 });
  });
});

describe('deleting a statement', () => {
  it('deletes its transfers', async () => {
    const statement = await uploadStatement(manager, CAMT);

    await requestAs(manager).delete(`/bank-statements/${statement.id}`).expect(204);

    expect(await getSummary()).toEqual({ lastDate: null, matchedCount: 0, reviewCount: 0 });
  });

  it('keeps the transfers that another statement has', async () => {
    const statement = await uploadStatement(manager, CAMT);
    await uploadStatement(manager, CAMT);

    await requestAs(manager).delete(`/bank-statements/${statement.id}`).expect(204);

    expect((await getSummary()).reviewCount).toBe(1);
  });

  it('returns 409 when it has a recorded transfer', async () => {
    const { invoice } = await factories.createParentWithInvoice();
    const statement = await importEntries(manager, [{ invoice }]);

    const response = await requestAs(manager).delete(`/bank-statements/${statement.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'bank_statement_has_payments' });
  });
});
