import { runQueuedJobs } from './notifications.js';
import { createTaskList, db, requestAs } from './testServer.js';

export const INVOICE_HEADER = 'Student ID;Title;Due date;Price';

/** `content` is the file's bytes, or the lines of a CSV file. */
export function uploadFile(
  user,
  content,
  { section = 'school', kind = 'invoices', name = 'import.csv' } = {},
) {
  return requestAs(user)
    .post('/imports')
    .query({ section, kind })
    .attach('file', Array.isArray(content) ? Buffer.from(content.join('\n')) : content, name);
}

export async function createDraft(user, content, options?) {
  const { body } = await uploadFile(user, content, options).expect(201);
  return body;
}

/** `columns` maps each column letter to its field. */
export function createColumnChoice(columns, rowFilters: object[] = []) {
  const assignments = Object.entries(columns).map(([columnLetter, field]) => ({
    field,
    columnLetter,
  }));
  return { assignments, rowFilters };
}

async function postAnswer(user, draft, action, body) {
  return (await requestAs(user).post(`/imports/${draft.id}/${action}`).send(body).expect(200)).body;
}

export function chooseColumns(user, draft, columns, rowFilters?) {
  return postAnswer(user, draft, 'choose-columns', createColumnChoice(columns, rowFilters));
}

export function chooseFormats(user, draft, formats) {
  return postAnswer(user, draft, 'choose-formats', formats);
}

export function answerDecision(user, draft, answer) {
  return postAnswer(user, draft, 'decide', answer);
}

/** Returns the column questions of a draft in the form "weak_match price D". */
export function listColumnQuestions({ mapping }) {
  return mapping.questions.map(({ kind, field, columnLetters }) =>
    [kind, field, ...columnLetters].filter(Boolean).join(' '),
  );
}

export function commitDraft(user, draft) {
  return requestAs(user).post(`/imports/${draft.id}/commit`);
}

export function runQueuedImports() {
  return runQueuedJobs({ run_import: createTaskList().run_import });
}

export async function getImport(user, draft) {
  const { body } = await requestAs(user).get(`/imports/${draft.id}`).expect(200);
  return body;
}

/** Commits `draft`, runs its job and returns the result. */
export async function runDraft(user, draft) {
  await commitDraft(user, draft).expect(202);
  await runQueuedImports();
  return getImport(user, draft);
}

export async function importFile(user, content, options?) {
  return runDraft(user, await createDraft(user, content, options));
}

/** Returns the errors of a preview in the form "D5 invalid_amount". */
export function listErrors({ report }) {
  return report.errors.map(
    error => `${error.cell?.columnLetter ?? ''}${error.rowNumber} ${error.code}`,
  );
}

export function listStoredInvoices(account) {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where('billingAccountId', '=', account.id)
    .orderBy('number')
    .execute();
}

/** The lines of a file with "Lesson 1" to "Lesson {count}", each for 12.00. */
export function createLessonLines(account, count) {
  const createLine = (_, index) => `${account.externalId};Lesson ${index + 1};2027-03-04;12`;
  return [INVOICE_HEADER, ...Array.from({ length: count }, createLine)];
}
