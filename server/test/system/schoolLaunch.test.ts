import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { parse as parseCsv } from 'csv-parse/sync';
import supertest from 'supertest';
import { afterAll, expect, it, vi } from 'vitest';
import { startLocalDeployment } from '../../dev/localDeployment.js';
import { sumAmounts } from '../../src/common/money.js';
import { startSmtpServer } from '../support/smtpServer.js';

const STUDENT_NUMBERS = Array.from({ length: 600 }, (_, index) => index + 1);
const WAIT_OPTIONS = { timeout: 90_000, interval: 100 };

const STUDENT_LINES = [
  'Student ID,Name,Class,Parent email',
  ...STUDENT_NUMBERS.map(
    number => `S-${number},Student ${number},Class ${number % 24},family${number}@example.org`,
  ),
];

// Student 1 owes 1.10 + 86.00. The total is 600 × 601 / 2 + 600 × 86.10 = 231,960.00.
const INVOICE_LINES = [
  'Student ID;Title;Due date;Item;Quantity;Price',
  ...STUDENT_NUMBERS.flatMap(number => [
    `S-${number};Spring term;24.03.2099;Tuition;1;${number},10 €`,
    `S-${number};Spring term;24.03.2099;Lunches;20;4,30 €`,
  ]),
];

const smtpServer = await startSmtpServer();
const deployment = await startLocalDeployment(['dist/main.js'], smtpServer.url);

afterAll(async () => {
  await deployment.stop();
  await smtpServer.stop();
});

function createAdmin(email) {
  return promisify(execFile)(process.execPath, ['dist/cli/createAdmin.js', email], {
    cwd: new URL('../..', import.meta.url),
    env: { DATABASE_URL: deployment.databaseUrl },
  });
}

/** Waits for an email to `recipient` that matches `codePattern`, and returns the match. */
function waitForCode(recipient, codePattern) {
  return vi.waitUntil(
    () =>
      smtpServer.emails
        .filter(email => email.to === recipient)
        .flatMap(email => email.text.match(codePattern) ?? [])[0],
    WAIT_OPTIONS,
  );
}

async function signIn(email) {
  const client = supertest.agent(deployment.server.url);
  await client.post('/auth/code/request').send({ email });
  const code = await waitForCode(email, /^\d{6}\b/);
  const { body } = await client.post('/auth/code/verify').send({ email, code }).expect(200);
  return client.auth(body.accessToken, { type: 'bearer' });
}

async function importLines(admin, kind, lines) {
  const { body: draft } = await admin
    .post(`/imports?section=school&kind=${kind}`)
    .attach('file', Buffer.from(lines.join('\r\n')), `${kind}.csv`)
    .expect(201);
  await admin.post(`/imports/${draft.id}/commit`).expect(202);
  const getStatus = async () => (await admin.get(`/imports/${draft.id}`)).body.status;
  await expect.poll(getStatus, WAIT_OPTIONS).toBe('completed');
}

async function linkAndApproveParent(admin, email) {
  const code = await waitForCode(email, /\b[A-Z\d]{5}-[A-Z\d]{5}\b/);
  const parent = await signIn(email);
  const { body: membership } = await parent.post('/memberships/link').send({ code }).expect(201);
  await admin.post(`/memberships/${membership.id}/approve`).expect(204);
  return parent;
}

async function payFirstInvoice(parent) {
  const { body: page } = await parent.get('/invoices').expect(200);
  const invoicePath = `/invoices/${page.items[0].id}`;
  const { body: payment } = await parent.post(`${invoicePath}/pay`).expect(200);
  await fetch(`${payment.checkoutUrl}/confirm`, { method: 'POST' });
  const getStatus = async () => (await parent.get(invoicePath)).body.status;
  await expect.poll(getStatus, WAIT_OPTIONS).toBe('paid');
}

async function getExportedTotals(admin) {
  const { text } = await admin.get('/billing/export?section=school').expect(200);
  const rows = parseCsv(text, { bom: true, columns: true });
  return {
    invoiceCount: rows.length,
    invoiced: sumAmounts(rows.map(row => row.Amount)),
    collected: sumAmounts(rows.map(row => row.Collected)),
    outstanding: sumAmounts(rows.map(row => row.Outstanding)),
  };
}

it('takes a school from an empty database to an exact export', { timeout: 180_000 }, async () => {
  await createAdmin('head@example.org');
  const admin = await signIn('head@example.org');

  await importLines(admin, 'accounts', STUDENT_LINES);
  await importLines(admin, 'invoices', INVOICE_LINES);
  await payFirstInvoice(await linkAndApproveParent(admin, 'family1@example.org'));

  expect(await getExportedTotals(admin)).toEqual({
    invoiceCount: 600,
    invoiced: '231960.00',
    collected: '87.10',
    outstanding: '231872.90',
  });
  const { body: totals } = await admin.get('/billing/totals?section=school');
  expect(totals).toMatchObject({ invoicedAmount: '231960.00', collectedAmount: '87.10' });
});
