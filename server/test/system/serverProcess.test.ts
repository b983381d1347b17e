import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startLocalDeployment } from '../../dev/localDeployment.js';
import { startSmtpServer } from '../support/smtpServer.js';

const WAIT_OPTIONS = { timeout: 15_000 };

async function startDeployment() {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const deployment = await startLocalDeployment(['dist/main.js'], smtpServer.url);
  onTestFinished(deployment.stop);
  return { ...deployment, emails: smtpServer.emails };
}

async function connectClient(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

function enqueueEmail(client, subject) {
  return client.query(`select graphile_worker.add_job('send_email', $1)`, [
    { to: 'parent@example.org', subject, text: 'Hello' },
  ]);
}

/** A sequence records the drop, because it is not rolled back with the transaction. */
async function dropConnectionDuringJobCompletion(client) {
  await client.query(`
    create sequence drop_count;
    create function drop_connection() returns trigger language plpgsql as $$
    begin
      perform nextval('drop_count'), pg_terminate_backend(pg_backend_pid());
      return null;
    end $$;
    create trigger drop_connection before delete on graphile_worker._private_jobs
      for each row execute function drop_connection();
  `);
  await enqueueEmail(client, 'Before the drop');
  await vi.waitUntil(
    async () => (await client.query('select from drop_count where is_called')).rowCount,
    WAIT_OPTIONS,
  );
  await client.query('drop function drop_connection cascade');
}

it('keeps sending emails after a connection is dropped while a job completes', async () => {
  const { databaseUrl, emails } = await startDeployment();
  const client = await connectClient(databaseUrl);
  await dropConnectionDuringJobCompletion(client);

  await enqueueEmail(client, 'After the drop');

  await expect
    .poll(() => emails.map(email => email.subject), WAIT_OPTIONS)
    .toContain('After the drop');
});

it('exits with 0 on a SIGTERM right after its first successful health check', async () => {
  const { server } = await startDeployment();

  const exitCode = await server.stop('SIGTERM');

  expect(exitCode).toBe(0);
});
