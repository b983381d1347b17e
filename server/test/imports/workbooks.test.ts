import { utils, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { createDraft, INVOICE_HEADER, uploadFile } from '../support/imports.js';
import { factories } from '../support/testServer.js';

const HEADER_CELLS = INVOICE_HEADER.split(';');
const STUDENT_ROWS = [
  ['Student ID', 'Name'],
  ['W-1', 'Hana Sato'],
  ['W-2', 'Luis Prado'],
];
const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const manager = await factories.createManager();
await factories.createBillingAccount({ externalId: '00902', name: 'Vera Kral' });

function createFormattedCell(value, format) {
  return { t: 'n', v: value, z: format };
}

/** `sheets` maps each sheet's name to its rows. */
function createWorkbook(sheets, properties = {}) {
  const workbook = { ...utils.book_new(), Workbook: properties };
  for (const [name, rows] of Object.entries<unknown[][]>(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  }
  return write(workbook, { type: 'buffer' });
}

/** `edits` maps the path of an entry to a function that changes its XML. */
function editWorkbook(content, edits) {
  const entries = unzipSync(content);
  for (const path of Object.keys(edits)) {
    entries[path] = strToU8(edits[path](strFromU8(entries[path])));
  }
  return Buffer.from(zipSync(entries));
}

async function previewInvoice(cells, { header = HEADER_CELLS, properties = {} } = {}) {
  const { report } = await createDraft(
    manager,
    createWorkbook({ Fees: [header, cells] }, properties),
  );
  return report.records[0];
}

async function previewStudents(content) {
  return (await createDraft(manager, content, { kind: 'accounts' })).report;
}

it('skips a hidden sheet', async () => {
  const content = createWorkbook(
    {
      Old: [HEADER_CELLS, ['00902', 'Fees', '2027-06-24', 100]],
      Current: [HEADER_CELLS, ['00902', 'Fees', '2027-06-24', 120]],
    },
    { Sheets: [{ Hidden: 1 }, { Hidden: 0 }] },
  );

  const draft = await createDraft(manager, content);

  expect(draft).toMatchObject({ report: { totalAmount: '120.00' }, omissions: { sheetNames: [] } });
});

it('reads a date of the 1904 date system', async () => {
  const dueDate = createFormattedCell(45008.98, 'dd/mm/yyyy hh:mm');
  const properties = { WBProps: { date1904: true } };

  const record = await previewInvoice(['00902', 'Fees', dueDate, 100], { properties });

  expect(record.dueDate).toBe('2027-03-24');
});

it('reads a date in the title column as it is displayed', async () => {
  const title = createFormattedCell(46447, 'mmmm yyyy');

  expect((await previewInvoice(['00902', title, '2027-03-24', 100])).details).toEqual([
    'March 2027',
  ]);
});

it('reads the value of an amount that is displayed without its cents', async () => {
  const price = createFormattedCell(1250.5, '#,##0');

  expect((await previewInvoice(['00902', 'Fees', '2027-03-24', price])).amount).toBe('1250.50');
});

it('reads the value of a discount that is displayed as a whole percentage', async () => {
  const cells = ['00902', 'Fees', '2027-03-24', 200, createFormattedCell(0.125, '0%'), 175];

  const record = await previewInvoice(cells, { header: [...HEADER_CELLS, 'Discount', 'Total'] });

  expect(record.amount).toBe('175.00');
});

it('reads a numeric ID with its displayed zeros', async () => {
  const row = [createFormattedCell(902, '00000'), 'Vera Kral'];

  const report = await previewStudents(createWorkbook({ List: [STUDENT_ROWS[0], row] }));

  expect(report).toMatchObject({ newCount: 0, duplicateCount: 1, likelyDuplicateCount: 0 });
});

it('reads every digit of a long numeric ID', async () => {
  const row = [202700000123456, 'Hana Sato'];

  const report = await previewStudents(createWorkbook({ List: [STUDENT_ROWS[0], row] }));

  expect(report.records[0].details).toEqual(['202700000123456']);
});

it('reads cells that have no references', async () => {
  const content = editWorkbook(createWorkbook({ List: STUDENT_ROWS }), {
    'xl/worksheets/sheet1.xml': xml => xml.replaceAll(/ r="\w+"/g, ''),
  });

  expect((await previewStudents(content)).newCount).toBe(2);
});

it('skips a chart sheet', async () => {
  const content = editWorkbook(createWorkbook({ Chart: [], List: STUDENT_ROWS }), {
    'xl/_rels/workbook.xml.rels': xml =>
      xml.replace(`${RELATIONSHIP_TYPES}/worksheet`, `${RELATIONSHIP_TYPES}/chartsheet`),
    'xl/worksheets/sheet1.xml': () => '<chartsheet><sheetViews/></chartsheet>',
  });

  expect((await previewStudents(content)).newCount).toBe(2);
});

it('rejects an empty workbook as empty, not as damaged', async () => {
  const { body } = await uploadFile(manager, createWorkbook({ Sheet1: [] })).expect(422);

  expect(body.code).toBe('import_no_rows');
});
