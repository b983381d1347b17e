import { createModules } from '../../src/modules/index.js';
import { createDependencies, type Deployment } from './deployment.js';

export const QUEUED_EMAILS = `graphile_worker.jobs WHERE task_identifier = 'send_email'`;

export function enqueueEmails(deployment: Deployment, recipients: string[]): Promise<void> {
  const { emailService } = createModules(createDependencies(deployment)).services;
  const emails = recipients.map(to => ({ to, subject: 'New invoice', text: 'Hello' }));
  return deployment.db
    .transaction()
    .execute(transaction => emailService.enqueueEmails(transaction, emails));
}
