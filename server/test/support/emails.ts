import { generateEmail } from '../factories/users.js';
import { db, pool, services } from './testServer.js';

export function createEmails(count, subject = 'New invoice') {
  return Array.from({ length: count }, () => ({ to: generateEmail(), subject, text: 'Hello' }));
}

export function enqueueEmails(emails) {
  return db
    .transaction()
    .execute(transaction => services.emailService.enqueueEmails(transaction, emails));
}

export function skipRetryDelays() {
  return pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
}
