import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { createModules } from '../../src/modules/index.js';
import { generateEmail } from '../factories/users.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { createEmails, enqueueEmails, skipRetryDelays } from '../support/emails.js';
import { runQueuedJobs } from '../support/notifications.js';
import { verifyCode } from '../support/signIn.js';
import { createSmtpError, startSmtpServer } from '../support/smtpServer.js';
import {
  createAppWith,
  createTaskList,
  dependencies,
  factories,
  pool,
  requestAs,
} from '../support/testServer.js';

beforeEach(() => pool.query('delete from graphile_worker._private_jobs'));

async function startRelay(options = {}) {
  const relay = await startSmtpServer(0, options);
  onTestFinished(relay.stop);
  const mailer = new SmtpMailer(relay.url, 'Quadra <quadra@example.org>');
  const app = createAppWith({ mailer });
  const taskList = createTaskList(createModules({ ...dependencies, mailer }).jobs);
  return {
    ...relay,
    mailer,
    retryStalledEmails: taskList.retry_stalled_emails,
    requestCode: (email = generateEmail()) =>
      supertest(app).post('/auth/code/request').send({ email }),
    async attemptQueuedEmails() {
      await skipRetryDelays();
      await runQueuedJobs({ send_email: taskList.send_email });
    },
  };
}

/** `acknowledgeEmail` holds every email but a sign-in code, until `releaseEmails` is called. */
function holdQueuedEmails() {
  const events = new EventEmitter();
  const released = once(events, 'release');
  return {
    acknowledgeEmail: email => (email.subject === 'New invoice' ? released : undefined),
    releaseEmails: () => events.emit('release'),
  };
}

function rejectCommand(responseCode) {
  return vi.fn((_address, _session, callback) => callback(createSmtpError(responseCode)));
}

function rejectContent(responseCode) {
  return vi.fn().mockRejectedValue(createSmtpError(responseCode));
}

describe('sign-in codes', () => {
  it('sends 50 concurrent codes through a relay that allows 10 connections', async () => {
    const relay = await startRelay({ maxClients: 10 });

    const responses = await runConcurrently(50, () => relay.requestCode());

    expect(countStatuses(responses)).toEqual({ 204: 50 });
  });

  it('sends a code while queued emails wait for the relay', async () => {
    const { acknowledgeEmail, releaseEmails } = holdQueuedEmails();
    const relay = await startRelay({ acknowledgeEmail });
    const queuedSends = createEmails(20).map((email, index) =>
      relay.mailer.sendQueuedEmail(email, String(index)),
    );

    const response = await relay.requestCode();
    releaseEmails();
    await Promise.all(queuedSends);

    expect(response.status).toBe(204);
  });

  it('accepts a code that the relay received and never acknowledged', async () => {
    const relay = await startRelay({ acknowledgeEmail: () => new Promise(() => undefined) });
    await relay.requestCode().expect(204);
    const [{ to, text }] = relay.emails;

    const response = await verifyCode({ email: to, code: text.slice(0, 6) });

    expect(response.status).toBe(200);
  });

  it.each([
    ['stops responding before it has the email', { onRcptTo: () => undefined }],
    ['rejects the content', { acknowledgeEmail: () => Promise.reject(createSmtpError(451)) }],
  ])('returns 503 when the relay %s', async (_description, options) => {
    const relay = await startRelay(options);

    const response = await relay.requestCode();

    expect(response.body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
  });
});

describe('queued emails', () => {
  it.each([
    [1, 550, 'onRcptTo', rejectCommand],
    [1, 554, 'acknowledgeEmail', rejectContent],
    [2, 451, 'onRcptTo', rejectCommand],
    [2, 530, 'onRcptTo', rejectCommand],
    [2, 550, 'onMailFrom', rejectCommand],
  ])(
    'makes %i of 2 attempts after reply %i from %s',
    async (expectedCount, responseCode, handlerName, createHandler) => {
      const handler = createHandler(responseCode);
      const relay = await startRelay({ [handlerName]: handler });
      await enqueueEmails(createEmails(1));

      await relay.attemptQueuedEmails();
      await relay.attemptQueuedEmails();

      expect(handler).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('gives each of two identical emails one Message-ID for all attempts', async () => {
    const relay = await startRelay({ acknowledgeEmail: rejectContent(451) });
    const [email] = createEmails(1);
    await enqueueEmails([email, email]);

    await relay.attemptQueuedEmails();
    await relay.attemptQueuedEmails();

    const messageIds = relay.headers.flat().filter(line => line.startsWith('Message-ID'));
    expect(messageIds).toHaveLength(4);
    expect(new Set(messageIds).size).toBe(2);
  });

  it('sends one copy when the relay acknowledges after 11 seconds', async () => {
    const relay = await startRelay({ acknowledgeEmail: () => setTimeout(11_000) });
    await enqueueEmails(createEmails(1));

    await relay.attemptQueuedEmails();
    await relay.attemptQueuedEmails();

    expect(relay.emails).toHaveLength(1);
  });

  it('keeps the lock of a job that has waited over a minute for the relay', async () => {
    const { acknowledgeEmail, releaseEmails } = holdQueuedEmails();
    const relay = await startRelay({ acknowledgeEmail });
    await enqueueEmails(createEmails(1));
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const attempt = relay.attemptQueuedEmails();
    await expect.poll(() => relay.emails, { timeout: 10_000 }).toHaveLength(1);
    await pool.query(
      `update graphile_worker._private_jobs set locked_at = now() - '61 s'::interval`,
    );
    vi.advanceTimersByTime(61_000);
    await vi.waitUntil(async () => (await pool.query('select from email_heartbeats')).rowCount, {
      timeout: 10_000,
    });

    await relay.retryStalledEmails();
    const { rows } = await pool.query('select locked_by from graphile_worker.jobs');
    releaseEmails();
    await attempt;

    expect(rows).toEqual([{ locked_by: expect.any(String) }]);
  });

  it("cancels only the deleted user's emails", async () => {
    const relay = await startRelay();
    const user = await factories.createUser();
    const [otherEmail] = createEmails(1);
    await enqueueEmails([otherEmail, { ...otherEmail, to: user.email }]);

    await requestAs(user).delete('/me').expect(204);
    await relay.attemptQueuedEmails();

    expect(relay.emails.map(email => email.to)).toEqual([otherEmail.to]);
  });
});
