import { afterAll } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { createModules } from '../../src/modules/index.js';
import { runQueuedJobs } from './notifications.js';
import { startSmtpServer } from './smtpServer.js';
import { createTaskList, dependencies } from './testServer.js';

/** Starts an SMTP server for a test file. `receiveEmails` runs the job queue against it. */
export async function setUpSmtpDelivery() {
  const smtpServer = await startSmtpServer();
  const mailer = new SmtpMailer(smtpServer.url, 'quadra@example.org');
  const taskList = createTaskList(createModules({ ...dependencies, mailer }).jobs);
  afterAll(smtpServer.stop);

  /** Returns every email that `user` has received, oldest first. */
  async function receiveEmails(user) {
    await runQueuedJobs(taskList);
    return smtpServer.emails.filter(email => email.to === user.email);
  }

  return { smtpServer, receiveEmails };
}
