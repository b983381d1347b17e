import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, vi } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/config.js';
import { createSigningFilesIfMissing } from '../../dev/signingKey.js';
import { dependencies, storageDirectory } from '../support/testServer.js';

const CODE_PATTERN = /^\d{6}|(?<=invitation code: )\S+/;
const WAIT_OPTIONS = { timeout: 50_000 };

/** An SMTP server that can reject each email with a reply that quotes it, as a content filter may. */
async function startMailServer() {
  const emails = [];
  const rejectedRecipients = new Set();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, callback) {
      const { to, text } = await simpleParser(stream);
      emails.push({ to: to.text, code: text.match(CODE_PATTERN)?.[0] });
      callback(
        rejectedRecipients.has(to.text)
          ? new Error(`Rejected: ${text.replaceAll('\n', ' ')}`)
          : null,
      );
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    rejectEmailsTo: recipient => rejectedRecipients.add(recipient),
    /** Returns the one-time code or the invitation code that was sent to `recipient`. */
    waitForCode: recipient =>
      vi.waitUntil(
        () => emails.findLast(({ to, code }) => to === recipient && code)?.code,
        WAIT_OPTIONS,
      ),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** Runs dist/main.js at its most verbose level on the test database, and collects all of its output. */
export async function startProductionServer() {
  const mailServer = await startMailServer();
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: new URL('../..', import.meta.url),
    env: {
      ...DEV_ENVIRONMENT,
      ...(await createSigningFilesIfMissing(storageDirectory)),
      NODE_ENV: 'production',
      LOG_LEVEL: 'debug',
      PORT: '0',
      DATABASE_URL: dependencies.config.DATABASE_URL,
      FILE_STORAGE_DIRECTORY: storageDirectory,
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'quadra@example.org',
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  async function waitForLog(text) {
    await vi.waitFor(() => expect(output).toContain(text), WAIT_OPTIONS);
    return output;
  }

  const [, port] = (await waitForLog('Server is listening')).match(/"port":(\d+)/);
  return {
    url: `http://127.0.0.1:${port}`,
    mailServer,
    /** Returns the output since `clearLog`, once it contains `text`. */
    waitForLog,
    clearLog() {
      output = '';
    },
    async stop() {
      child.kill();
      await exited;
      await mailServer.stop();
    },
  };
}
