import { onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { createApp } from '../../src/app.js';
import { createModules } from '../../src/modules/index.js';
import { SEND_EMAIL_JOB } from '../../src/modules/notifications/emails.repository.js';
import { deliverQueuedEmails, runQueuedJobs } from './notifications.js';
import { startSmtpServer } from './smtpServer.js';
import { createTaskList, dependencies } from './testServer.js';

/** An app for one test, which sends its emails to a local SMTP server. */
export async function startSmtpApp() {
  // Empties the queue of earlier tests.
  await deliverQueuedEmails();
  const { url, emails, headers, stop } = await startSmtpServer();
  onTestFinished(stop);
  const smtpDependencies = { ...dependencies, mailer: new SmtpMailer(url, 'quadra@example.org') };
  const { routers, jobs } = createModules(smtpDependencies);

  return {
    app: createApp(smtpDependencies, routers),
    /** Sends the queued emails, and lists all that `recipient` has received, oldest first. */
    async listReceivedEmails(recipient) {
      await runQueuedJobs({ [SEND_EMAIL_JOB]: createTaskList(jobs)[SEND_EMAIL_JOB] });
      return emails
        .map((email, index) => ({ ...email, headerText: headers[index].join('\n') }))
        .filter(email => email.to === recipient);
    },
  };
}
