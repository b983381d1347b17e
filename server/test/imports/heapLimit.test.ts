import pg from 'pg';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { seedFamilies } from '../../bench/seeds/families.js';
import { seedAdmin } from '../../bench/seeds/users.js';
import { startLocalDeployment } from '../../dev/localDeployment.js';
import { startSmtpSink } from '../../dev/smtpSink.js';

const STUDENT_COUNT = 3000;
const ROW_COUNT = 20_000;

const smtpSink = await startSmtpSink(() => undefined);
const deployment = await startLocalDeployment(
  ['--max-old-space-size=256', 'dist/main.js'],
  smtpSink.url,
);
const pool = new pg.Pool({ connectionString: deployment.databaseUrl });
await seedFamilies(pool, STUDENT_COUNT, STUDENT_COUNT);
const { accessToken } = await seedAdmin(pool);
await pool.end();
const admin = supertest.agent(deployment.server.url).auth(accessToken, { type: 'bearer' });

afterAll(async () => {
  await deployment.stop();
  await smtpSink.stop();
});

function uploadWorkbook(content) {
  return admin.post('/imports?section=school&kind=invoices').attach('file', content, 'fees.xlsx');
}

it("returns a thread's file error with its code", async () => {
  const { body } = await uploadWorkbook(Buffer.from('PK\x03\x04'));

  expect(body).toMatchObject({ status: 422, code: 'import_invalid_workbook' });
});

it('imports 20,000 invoices with a heap of 256 MB', { timeout: 180_000 }, async () => {
  const rows = Array.from({ length: ROW_COUNT }, (_, index) => [
    `S-${(index % STUDENT_COUNT) + 1}`,
    `Fee ${Math.floor(index / STUDENT_COUNT)}`,
    '2099-03-24',
    12.5,
  ]);
  const workbook = writeXlsxFile([['Student ID', 'Title', 'Due date', 'Price'], ...rows]);
  const { body: draft } = await uploadWorkbook(await workbook.toBuffer()).expect(201);

  await admin.post(`/imports/${draft.id}/commit`).expect(202);

  await expect
    .poll(async () => (await admin.get(`/imports/${draft.id}`)).body, {
      timeout: 120_000,
      interval: 250,
    })
    .toMatchObject({ status: 'completed', report: { newCount: ROW_COUNT } });
});
