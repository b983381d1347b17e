// LibreOffice saved each fixture as XLSX and as CSV. The IDs are numbers in the format 0000, the
// titles are dates in the format "MMMM YYYY", and the prices have a currency format.
import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { createDraft, runDraft } from '../support/imports.js';
import { factories } from '../support/testServer.js';

const admin = await factories.createUser({ roles: ['admin'] });

describe.each([
  { section: 'school', firstFormat: 'csv', secondFormat: 'xlsx' },
  { section: 'apartment', firstFormat: 'xlsx', secondFormat: 'csv' },
])('$secondFormat after $firstFormat', ({ section, firstFormat, secondFormat }) => {
  let firstInvoiceImport;

  async function previewFixture(kind, format) {
    const name = `${kind}.${format}`;
    const content = await readFile(new URL(`fixtures/${name}`, import.meta.url));
    return createDraft(admin, content, { section, kind, name });
  }

  beforeAll(async () => {
    await runDraft(admin, await previewFixture('accounts', firstFormat));
    firstInvoiceImport = await runDraft(admin, await previewFixture('invoices', firstFormat));
  });

  it('issues the invoices the first time', () => {
    expect(firstInvoiceImport.report).toMatchObject({ newCount: 3, totalAmount: '2305.50' });
  });

  it.each(['accounts', 'invoices'])('adds no %s the second time', async kind => {
    const { report } = await previewFixture(kind, secondFormat);

    expect(report).toMatchObject({
      errorCount: 0,
      newCount: 0,
      updatedCount: 0,
      invitationCount: 0,
      duplicateCount: 3,
      likelyDuplicateCount: 0,
      changedAmountRowNumbers: [],
    });
  });
});
