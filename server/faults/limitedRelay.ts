import { setTimeout } from 'node:timers/promises';
import { checkElapsedTime, checkEqual, waitUntil } from '../dev/checks.js';
import { countRows } from '../dev/databases.js';
import { startSmtpSink, type SmtpSink } from '../dev/smtpSink.js';
import { callApi } from './support/apiClient.js';
import { createOwnedDatabase } from './support/database.js';
import { createDeployment, startCompiledServer } from './support/deployment.js';
import { enqueueEmails, QUEUED_EMAILS } from './support/emails.js';
import { trackResource } from './support/resources.js';

const RELAY_CONNECTION_LIMIT = 10;
const ACKNOWLEDGEMENT_DELAY_MS = 50;
const SLOW_ACKNOWLEDGEMENT_DELAY_MS = 11_000;
const SLOW_RECIPIENT = 'slow@example.org';
const UNKNOWN_RECIPIENT = 'unknown@example.org';
const BULK_EMAIL_COUNT = 500;
const SIGN_IN_COUNT = 50;
// The app's request timeout.
const SIGN_IN_MAX_MS = 15_000;

/** `recipients` receives the address of every delivery attempt. */
function startLimitedRelay(recipients: string[]): Promise<SmtpSink> {
  const acknowledgeEmail = (source: string): Promise<void> =>
    setTimeout(
      source.includes(SLOW_RECIPIENT) ? SLOW_ACKNOWLEDGEMENT_DELAY_MS : ACKNOWLEDGEMENT_DELAY_MS,
    );
  const rejection = Object.assign(new Error('No such mailbox'), { responseCode: 550 });
  return startSmtpSink(acknowledgeEmail, 0, {
    maxClients: RELAY_CONNECTION_LIMIT,
    onRcptTo({ address }, _session, callback) {
      recipients.push(address);
      callback(address === UNKNOWN_RECIPIENT ? rejection : null);
    },
  });
}

function createAddresses(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}@example.org`);
}

/** Two processes share a relay that allows 10 connections, rejects one address and delays another. */
export async function runLimitedRelayScenario(): Promise<void> {
  const database = await createOwnedDatabase();
  const deployment = await createDeployment(database.url);
  const recipients: string[] = [];
  const countAttempts = (prefix: string): number =>
    recipients.filter(address => address.startsWith(prefix)).length;
  const relay = await trackResource(startLimitedRelay(recipients), ({ stop }) => stop());
  const environment = { ...deployment.environment, SMTP_URL: relay.url };
  const [server] = await Promise.all([
    startCompiledServer(environment),
    startCompiledServer(environment),
  ]);

  await enqueueEmails(deployment, [SLOW_RECIPIENT, UNKNOWN_RECIPIENT]);
  await enqueueEmails(deployment, createAddresses('parent', BULK_EMAIL_COUNT));
  await waitUntil('the mailing has started', () => countAttempts('parent') > 0);
  const startTime = Date.now();
  const responses = await Promise.all(
    createAddresses('user', SIGN_IN_COUNT).map(email =>
      callApi(server.url, { path: '/auth/code/request', body: { email } }),
    ),
  );
  checkElapsedTime(`${SIGN_IN_COUNT} code requests ended`, startTime, SIGN_IN_MAX_MS);
  checkEqual('Their statuses', [...new Set(responses.map(response => response.status))], [204]);
  checkEqual('Sent codes', countAttempts('user'), SIGN_IN_COUNT);
  checkEqual('The codes overtook the mailing', countAttempts('parent') < BULK_EMAIL_COUNT, true);

  await waitUntil(
    'no email is queued',
    async () => (await countRows(deployment.pool, QUEUED_EMAILS)) === 0,
  );
  checkEqual('Emails of the mailing', countAttempts('parent'), BULK_EMAIL_COUNT);
  checkEqual('Attempts for the address that returns 550', countAttempts(UNKNOWN_RECIPIENT), 1);
  checkEqual('Copies of the email acknowledged after 11 s', countAttempts(SLOW_RECIPIENT), 1);
}
