import { beforeEach, describe, expect, it } from 'vitest';
import {
  chooseColumns,
  commitDraft,
  createColumnChoice,
  createDraft,
  INVOICE_HEADER,
  listColumnQuestions,
  runDraft,
} from '../support/imports.js';
import { factories, requestAs } from '../support/testServer.js';

const ACCOUNTS = { kind: 'accounts' };
const INVOICE_COLUMNS = { A: 'externalId', B: 'title', C: 'dueDate', D: 'price' };
const FINNISH_HEADER = 'Oppilas;Aihe;Eräpäivä;Hinta';
const ROW = 'S-1;Retki;24.03.2027;85,50';
const ROSTER_LINES = ['Student ID,Name,role', 'R-1,Aino Salo,student', 'R-2,Olga Berg,teacher'];
const ROSTER_COLUMNS = { A: 'externalId', B: 'name' };
const TEACHER_FILTER = [{ columnLetter: 'C', excludedValues: ['teacher'] }];

await factories.createBillingAccount({ externalId: 'S-1' });
let manager;

beforeEach(async () => {
  manager = await factories.createManager();
});

it('shows the column and the samples of each field of an unambiguous file', async () => {
  const { mapping } = await createDraft(manager, ['Name;ID', 'Aino;R-1', 'Olga;R-2'], ACCOUNTS);

  expect(mapping).toMatchObject({
    isConfirmed: true,
    columns: [
      { letter: 'A', header: 'Name', samples: ['Aino', 'Olga'] },
      { letter: 'B', header: 'ID', samples: ['R-1', 'R-2'] },
    ],
    choice: createColumnChoice({ B: 'externalId', A: 'name' }),
  });
});

it('returns no report until the columns are confirmed', async () => {
  expect((await createDraft(manager, [FINNISH_HEADER, ROW])).report).toBeUndefined();
});

it('rejects the commit of suggested columns', async () => {
  const draft = await createDraft(manager, ['Schülernummer;Betreff;Fällig am;Betrag', ROW]);

  const { body } = await commitDraft(manager, draft).expect(409);

  expect(body.code).toBe('import_not_ready');
});

it('imports unknown headers with the chosen columns', async () => {
  const draft = await createDraft(manager, [
    'Laskut 2027',
    FINNISH_HEADER,
    'S-1;Leiri;24.03.2027;90',
  ]);

  const result = await runDraft(manager, await chooseColumns(manager, draft, INVOICE_COLUMNS));

  expect(result).toMatchObject({ status: 'completed', report: { totalAmount: '90.00' } });
});

it('reads the first row of a file that has no header', async () => {
  const draft = await createDraft(manager, [ROW, 'S-1;Kirjat;24.03.2027;10']);

  const { report } = await chooseColumns(manager, draft, INVOICE_COLUMNS);

  expect(report.totalAmount).toBe('95.50');
});

it('lets the manager change a recognised column', async () => {
  const draft = await createDraft(manager, [`${INVOICE_HEADER};Note`, `${ROW};Zoo`]);

  const { report } = await chooseColumns(manager, draft, {
    A: 'externalId',
    C: 'dueDate',
    D: 'price',
    E: 'title',
  });

  expect(report.records).toMatchObject([{ details: ['Zoo'] }]);
});

it.each([
  ['a missing required field', { A: 'externalId', B: 'title', C: 'dueDate' }],
  ['a column that the file lacks', { ...INVOICE_COLUMNS, Z: 'item' }],
  ['a field of another kind of import', { ...INVOICE_COLUMNS, E: 'emails' }],
  ['two columns for one field', { ...INVOICE_COLUMNS, E: 'price' }],
])('rejects a choice with %s', async (_description, columns) => {
  const { id } = await createDraft(manager, [`${FINNISH_HEADER};Muu`, `${ROW};5`]);

  const response = await requestAs(manager)
    .post(`/imports/${id}/choose-columns`)
    .send(createColumnChoice(columns));

  expect(response.body).toMatchObject({
    status: 422,
    fieldErrors: { assignments: { code: 'invalid' } },
  });
});

describe('a role column', () => {
  it('is asked about, with the suggestion to import only students', async () => {
    const { mapping } = await createDraft(manager, ROSTER_LINES, ACCOUNTS);

    expect(mapping).toMatchObject({
      isConfirmed: false,
      questions: [{ kind: 'row_filter', columnLetters: ['C'], values: ['student', 'teacher'] }],
      choice: { rowFilters: TEACHER_FILTER },
    });
  });

  it('omits the rows with an excluded value', async () => {
    const draft = await createDraft(manager, ROSTER_LINES, ACCOUNTS);

    const result = await chooseColumns(manager, draft, ROSTER_COLUMNS, TEACHER_FILTER);

    expect(result).toMatchObject({
      report: { records: [{ accountName: 'Aino Salo' }] },
      omissions: { filteredRowCount: 1 },
    });
  });
});

describe('a chosen mapping', () => {
  async function confirmColumns(lines) {
    await chooseColumns(manager, await createDraft(manager, lines), INVOICE_COLUMNS);
  }

  it('applies to the next file with the same headers', async () => {
    await confirmColumns([FINNISH_HEADER, ROW]);

    const { report } = await createDraft(manager, [FINNISH_HEADER, 'S-1;Kirjat;24.04.2027;10']);

    expect(report.totalAmount).toBe('10.00');
  });

  it("does not apply to another manager's file", async () => {
    await confirmColumns([FINNISH_HEADER, ROW]);

    const { mapping } = await createDraft(await factories.createManager(), [FINNISH_HEADER, ROW]);

    expect(mapping.isConfirmed).toBe(false);
  });

  it('does not apply to the next file without a header', async () => {
    await confirmColumns([ROW]);

    expect((await createDraft(manager, [ROW])).mapping.isConfirmed).toBe(false);
  });

  it('is asked about again when a column that was empty has amounts', async () => {
    await confirmColumns([`${FINNISH_HEADER};Alennus`, ROW]);

    const draft = await createDraft(manager, [`${FINNISH_HEADER};Alennus`, `${ROW};20`]);

    expect(draft.mapping.isConfirmed).toBe(false);
    expect(listColumnQuestions(draft)).toContain('unread_amount E');
  });

  it('keeps its row filter changeable when the next file has only students', async () => {
    const draft = await createDraft(manager, ROSTER_LINES, ACCOUNTS);
    await chooseColumns(manager, draft, ROSTER_COLUMNS, TEACHER_FILTER);

    const nextDraft = await createDraft(manager, ROSTER_LINES.slice(0, 2), ACCOUNTS);

    expect(listColumnQuestions(nextDraft)).toEqual(['row_filter C']);
  });

  it.each([
    ['teacher', true],
    ['guardian', false],
  ])('with a row filter, for a further %s, has isConfirmed %s', async (role, expected) => {
    const draft = await createDraft(manager, ROSTER_LINES, ACCOUNTS);
    await chooseColumns(manager, draft, ROSTER_COLUMNS, TEACHER_FILTER);

    const { mapping } = await createDraft(
      manager,
      [...ROSTER_LINES, `R-3,Ilse Salo,${role}`],
      ACCOUNTS,
    );

    expect(mapping.isConfirmed).toBe(expected);
  });
});
