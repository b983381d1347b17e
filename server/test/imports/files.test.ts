import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { MEGABYTE } from '../../src/common/limits.js';
import {
  createDraft,
  createLessonLines,
  INVOICE_HEADER,
  listErrors,
  uploadFile,
} from '../support/imports.js';
import { factories, requestAs } from '../support/testServer.js';

const ROW = '1001;Trip;2027-03-04;85.50';
const HEADER_CELLS = INVOICE_HEADER.split(';');
const TYPED_CELLS = [1001, 'Trip', { value: new Date('2027-03-04'), format: 'dd/mm/yyyy' }, 85.5];
const EXPECTED_RECORD = {
  accountName: 'Mia Novak',
  details: ['Trip'],
  dueDate: '2027-03-04',
  amount: '85.50',
};

const manager = await factories.createManager();
const student = await factories.createBillingAccount({ externalId: '1001' });

/** A workbook with one invoice, whose sheet XML is changed by `editXml`. */
async function createEditedWorkbook(editXml) {
  const entries = unzipSync(await writeXlsxFile([HEADER_CELLS, TYPED_CELLS]).toBuffer());
  const path = 'xl/worksheets/sheet1.xml';
  return Buffer.from(zipSync({ ...entries, [path]: strToU8(editXml(strFromU8(entries[path]))) }));
}

describe('CSV', () => {
  it.each([
    ['a byte order mark and CRLF', [`\uFEFF${INVOICE_HEADER}\r`, `${ROW}\r`]],
    ['CR line ends', [`${INVOICE_HEADER}\r${ROW}`]],
    [
      'commas and quotes',
      ['"Student ID","Title","Due date","Price"', '1001,Trip,2027-03-04,"85,50"'],
    ],
    ['tabs', ['\tStudent ID\tTitle\tDue date\tPrice', '\t1001\tTrip\t2027-03-04\t85.50']],
    ['a delimiter declaration', ['sep=;', INVOICE_HEADER, ROW]],
    [
      'another header case and order',
      ['PRICE;due_date;title;StudentId', '85.50;2027-03-04;Trip;1001'],
    ],
    ['synonyms', ['Pupil No.;Description;Pay by;Amount (EUR)', ROW]],
    ['title rows', ['Fees, spring, 2027', '', INVOICE_HEADER, ROW]],
    ['empty rows', [INVOICE_HEADER, ';;;', '', ROW, ';;;', '']],
    ['an ID with decimals', [INVOICE_HEADER, '1001.00;Trip;2027-03-04;85.50']],
    ['a totals row', [INVOICE_HEADER, ROW, 'Total;;;85.50']],
    ['a totals row with no label', [INVOICE_HEADER, ROW, ';;;85.50']],
    ['a repeated header', [INVOICE_HEADER, INVOICE_HEADER, ROW]],
    [
      'padding and invisible characters',
      [INVOICE_HEADER, ' 1001\u200B;Trip\u00A0; 2027-03-04 ;85.50\u00A0€'],
    ],
  ])('reads a file with %s', async (_description, lines) => {
    const { report } = await createDraft(manager, lines);

    expect(report).toMatchObject({ errorCount: 0, records: [EXPECTED_RECORD] });
  });

  it('numbers rows and columns as a spreadsheet does', async () => {
    const lines = [
      'Fees',
      '',
      `Note;${INVOICE_HEADER}`,
      `"Two\nlines";${ROW}`,
      '',
      ';1001;Camp;soon;5',
    ];

    const { report } = await createDraft(manager, lines);

    expect(report.errors).toEqual([
      {
        rowNumber: 6,
        cell: { columnLetter: 'D', header: 'Due date', text: 'soon' },
        code: 'invalid_date',
      },
    ]);
  });

  it('reports an unquoted comma instead of reading 1,250.50 as 1', async () => {
    const draft = await createDraft(manager, [
      'ID,Title,Due,Price',
      '1001,Trip,2027-03-04,1,250.50',
    ]);

    expect(listErrors(draft)).toEqual(['2 extra_cells']);
  });

  it('names the columns and rows that it omits', async () => {
    const draft = await createDraft(manager, [`${INVOICE_HEADER};Discount`, ROW, 'Total;;;85.50']);

    expect(draft.omissions).toEqual({ sheetNames: [], headers: ['Discount'], rowNumbers: [3] });
  });

  it.each(['latin1', 'utf16le'])('rejects %s text, and names UTF-8', async encoding => {
    const content = Buffer.from(`${INVOICE_HEADER}\n1001;Théâtre;2027-03-04;5`, encoding);

    const { body } = await uploadFile(manager, content).expect(422);

    expect(body).toMatchObject({
      code: 'import_invalid_encoding',
      detail: expect.stringContaining('UTF-8'),
    });
  });

  it.each([
    [[''], { code: 'import_no_rows' }],
    [[INVOICE_HEADER], { code: 'import_no_rows' }],
    [[INVOICE_HEADER, ROW, '1001;"Camp'], { code: 'import_invalid_csv', params: { rowNumber: 3 } }],
  ])('rejects %j with %j', async (lines, expected) => {
    const { body } = await uploadFile(manager, lines).expect(422);

    expect(body).toMatchObject(expected);
  });
});

describe('XLSX', () => {
  it('reads typed dates and numbers without a question', async () => {
    const draft = await createDraft(
      manager,
      await writeXlsxFile([HEADER_CELLS, TYPED_CELLS]).toBuffer(),
    );

    expect(draft).toMatchObject({ questions: [], report: { records: [EXPECTED_RECORD] } });
  });

  it('counts empty rows in its row numbers', async () => {
    const content = await writeXlsxFile([[null], HEADER_CELLS, [null], TYPED_CELLS]).toBuffer();

    const { report } = await createDraft(manager, content);

    expect(report.records).toMatchObject([{ rowNumber: 4 }]);
  });

  it('skips the summary sheet that Numbers adds', async () => {
    const content = await writeXlsxFile([
      { sheet: 'Export Summary', data: [['Numbers Sheet Name', 'Numbers Table Name']] },
      { sheet: 'Fees', data: [['Table 1'], HEADER_CELLS, TYPED_CELLS] },
    ]).toBuffer();

    const { report } = await createDraft(manager, content);

    expect(report.records).toMatchObject([EXPECTED_RECORD]);
  });

  it('names a second sheet of invoices that it does not read', async () => {
    const data = [HEADER_CELLS, TYPED_CELLS];
    const content = await writeXlsxFile([
      { sheet: '5A', data },
      { sheet: '5B', data },
    ]).toBuffer();

    const { omissions } = await createDraft(manager, content);

    expect(omissions.sheetNames).toEqual(['5B']);
  });

  it('reports a formula error at its cell', async () => {
    const content = await createEditedWorkbook(xml =>
      xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#REF!</v></c>'),
    );

    expect(listErrors(await createDraft(manager, content))).toEqual(['B2 formula_error']);
  });

  it('rejects a workbook that inflates to more than 40 MB', async () => {
    const content = await createEditedWorkbook(xml => xml + ' '.repeat(40 * MEGABYTE));

    const { body } = await uploadFile(manager, content).expect(422);

    expect(body).toMatchObject({ code: 'import_workbook_too_large', params: { megabytes: 40 } });
  });

  it('rejects a sheet of 60,000 rows before it parses the workbook', async () => {
    const sheetXml = '<row><c><v>1</v></c></row>'.repeat(60_000);
    const content = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': strToU8(sheetXml) }));

    const { body } = await uploadFile(manager, content).expect(422);

    expect(body.code).toBe('import_too_many_rows');
  });

  it('accepts 60,000 rows of formulas whose results are empty', async () => {
    const rowsXml = '<row><c t="str"><f>""</f><v></v></c></row>'.repeat(60_000);
    const content = await createEditedWorkbook(xml =>
      xml.replace('</sheetData>', `${rowsXml}</sheetData>`),
    );

    expect((await createDraft(manager, content)).report.newCount).toBe(1);
  });

  it.each([
    ['<c r="XFD99999" s="0"/>', { status: 'draft' }],
    ['<c r="XFD99999"><v>1</v></c>', { status: 422, code: 'import_too_many_cells' }],
  ])('returns for the distant cell %s %j', async (cellXml, expected) => {
    const content = await createEditedWorkbook(xml =>
      xml.replace('</sheetData>', `<row r="99999">${cellXml}</row></sheetData>`),
    );

    expect((await uploadFile(manager, content)).body).toMatchObject(expected);
  });

  it.each([
    ['fees.XLS', { code: 'import_unsupported_format', params: { extension: '.xls' } }],
    ['fees.numbers', { code: 'import_unsupported_format', params: { extension: '.numbers' } }],
    ['damaged.xlsx', { code: 'import_invalid_workbook' }],
  ])('rejects %s', async (name, expected) => {
    const { body } = await uploadFile(manager, ['PK\x03\x04'], { name }).expect(422);

    expect(body).toMatchObject(expected);
  });
});

describe('upload', () => {
  it.each([
    [10 * MEGABYTE, { status: 'draft' }],
    [10 * MEGABYTE + 1, { status: 413, code: 'file_too_large', params: { megabytes: 10 } }],
  ])('returns for a file of %i bytes %j', async (byteCount, expected) => {
    const content = Buffer.from(`${INVOICE_HEADER}\n${ROW}`.padEnd(byteCount, '\n;;;'));

    expect((await uploadFile(manager, content)).body).toMatchObject(expected);
  });

  it.each([
    [20_000, { report: { newCount: 20_000, totalAmount: '240000.00' } }],
    [20_001, { status: 422, code: 'import_too_many_rows', params: { limit: 20_000 } }],
    [200_000, { status: 422, code: 'import_too_many_rows' }],
  ])('returns for a file of %i rows %j', async (rowCount, expected) => {
    const { body } = await uploadFile(manager, createLessonLines(student, rowCount));

    expect(body).toMatchObject(expected);
  });

  it.each(['Frühjahr 1.csv', 'Fr%C3%BChjahr%201%00.csv'])(
    'decodes the file name %s',
    async name => {
      const draft = await createDraft(manager, [INVOICE_HEADER, ROW], { name });

      expect(draft.fileName).toBe('Frühjahr 1.csv');
    },
  );

  it.each([
    ['no body', request => request],
    ['another field name', request => request.attach('sheet', Buffer.from(ROW), 'fees.csv')],
    ['no boundary', request => request.type('multipart/form-data').send('text')],
    [
      'a truncated body',
      request => request.type('multipart/form-data; boundary=b').send('--b\r\n'),
    ],
  ])('returns 422 for %s', async (_description, addBody) => {
    const { body } = await addBody(
      requestAs(manager).post('/imports?section=school&kind=invoices'),
    );

    expect(body).toMatchObject({ status: 422, fieldErrors: { file: { code: 'invalid' } } });
  });
});
