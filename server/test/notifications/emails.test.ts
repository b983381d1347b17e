import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { findFreePort } from '../../dev/serverProcess.js';
import { startSmtpSink } from '../../dev/smtpSink.js';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { createModules } from '../../src/modules/index.js';
import { createEmails, enqueueEmails, skipRetryDelays } from '../support/emails.js';
import { deliverQueuedEmails, runQueuedJobs } from '../support/notifications.js';
import { startSmtpServer } from '../support/smtpServer.js';
import {
  createTaskList,
  db,
  dependencies,
  messageLog,
  pool,
  services,
} from '../support/testServer.js';

beforeEach(() => pool.query('delete from graphile_worker._private_jobs'));

async function enqueueLockedEmail(lockAgeSeconds) {
  const [email] = createEmails(1);
  await enqueueEmails([email]);
  await pool.query(
    `update graphile_worker._private_jobs
     set attempts = 1, locked_by = 'other-worker', locked_at = now() - make_interval(secs => $1)`,
    [lockAgeSeconds],
  );
  return email;
}

it('delivers every email once after an SMTP outage', async () => {
  const smtpPort = await findFreePort();
  const mailer = new SmtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'quadra@example.org');
  const taskList = createTaskList(createModules({ ...dependencies, mailer }).jobs);
  const emails = createEmails(3);
  await enqueueEmails(emails);
  await runQueuedJobs(taskList);

  const smtpServer = await startSmtpServer(smtpPort);
  onTestFinished(smtpServer.stop);
  await skipRetryDelays();
  await runQueuedJobs(taskList);

  const expectedRecipients = emails.map(email => email.to).sort();
  expect(smtpServer.emails.map(email => email.to).sort()).toEqual(expectedRecipients);
});

it('delivers an attachment to the relay', async () => {
  const sources = [];
  const smtpSink = await startSmtpSink(source => sources.push(source));
  onTestFinished(smtpSink.stop);
  const mailer = new SmtpMailer(smtpSink.url, 'quadra@example.org');
  const attachment = { filename: 'booking.ics', contentType: 'text/calendar', content: 'BEGIN' };
  await enqueueEmails([{ ...createEmails(1)[0], attachments: [attachment] }]);

  await runQueuedJobs(createTaskList(createModules({ ...dependencies, mailer }).jobs));

  expect(sources).toEqual([expect.stringContaining('attachment; filename=booking.ics')]);
});

it('sends an email that a killed process locked over a minute ago', async () => {
  const email = await enqueueLockedEmail(61);

  await createTaskList().retry_stalled_emails();
  await deliverQueuedEmails();

  expect(messageLog.listMessages(email.to)).toEqual([email]);
});

it('does not repeat an email that another process is still sending', async () => {
  const email = await enqueueLockedEmail(5);

  await createTaskList().retry_stalled_emails();
  await deliverQueuedEmails();

  expect(messageLog.listMessages(email.to)).toEqual([]);
});

it('sends nothing when the transaction rolls back', async () => {
  const emails = createEmails(1);
  const transaction = await db.startTransaction().execute();
  await services.emailService.enqueueEmails(transaction, emails);

  await transaction.rollback().execute();
  await deliverQueuedEmails();

  expect(messageLog.listMessages(emails[0].to)).toEqual([]);
});

it.each([0, 2000, 2001])('adds one job for each of %i emails', async emailCount => {
  await enqueueEmails(createEmails(emailCount));

  const { rowCount } = await pool.query('select from graphile_worker.jobs');
  expect(rowCount).toBe(emailCount);
});

it('runs reconciliation, then a single email, before an earlier bulk mailing', async () => {
  const jobOrder = [];
  await enqueueEmails(createEmails(20, 'Bulk'));
  await enqueueEmails(createEmails(1, 'Receipt'));
  await pool.query(`select graphile_worker.add_job('reconcile_checkouts')`);

  await runQueuedJobs({
    send_email: ({ subject }) => void jobOrder.push(subject),
    reconcile_checkouts: () => void jobOrder.push('Reconciliation'),
  });

  expect(jobOrder.slice(0, 3)).toEqual(['Reconciliation', 'Receipt', 'Bulk']);
});

it('delays a queued email by a second while the database pool is congested', async () => {
  const isCongested = vi.spyOn(pool, 'isCongested').mockReturnValue(true);
  onTestFinished(() => isCongested.mockRestore());
  const startTime = performance.now();

  await services.emailService.sendQueuedEmail(createEmails(1)[0]);

  expect(performance.now() - startTime).toBeGreaterThan(900);
});
