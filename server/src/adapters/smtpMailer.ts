import { domainToASCII } from 'node:url';
import { createTransport, type NodemailerError, type Transporter } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { Semaphore } from '../common/semaphore.js';
import { EmailRejectedError, RecipientRejectedError, type Email, type Mailer } from './mailer.js';

export const DEFAULT_SMTP_CONNECTION_COUNT = 5;

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 30_000;
// Shorter than the app's 15 s request timeout.
const INLINE_SEND_TIMEOUT_MS = 12_000;
// A relay can scan an email for minutes before it acknowledges it. An earlier retry makes a copy.
const REPLY_TIMEOUT_MS = 300_000;

const AUTHENTICATION_REQUIRED_REPLY = 530;

/** A rejected login or sender is not permanent, because the operator can correct the settings. */
function toMailerError(error: NodemailerError): Error {
  const { command, responseCode } = error;
  if (responseCode === undefined || (command !== 'RCPT TO' && command !== 'DATA')) {
    return error;
  }
  // A reply to DATA can quote the email, and with it a code, which would then reach the log.
  const message =
    command === 'DATA'
      ? `The SMTP server rejected the email's content with reply code ${responseCode}`
      : error.message;
  const isPermanent = responseCode >= 500 && responseCode !== AUTHENTICATION_REQUIRED_REPLY;
  if (!isPermanent) {
    return new Error(message);
  }
  return command === 'DATA' ? new EmailRejectedError(message) : new RecipientRejectedError(message);
}

function getSenderDomain(from: string): string {
  const [sender] = parseAddresses(from, { flatten: true });
  return domainToASCII(sender?.address.split('@')[1] ?? 'localhost');
}

/** Sends over a pool of at most `connectionCount` connections. */
export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;
  private readonly senderDomain: string;
  private readonly queuedEmailSemaphore: Semaphore;
  /** The signals of the inline emails that were written to the relay in full. */
  private readonly transmittedSignals = new WeakSet<AbortSignal>();

  constructor(
    smtpUrl: string,
    from: string,
    connectionCount: number = DEFAULT_SMTP_CONNECTION_COUNT,
  ) {
    this.senderDomain = getSenderDomain(from);
    // One connection stays free for inline emails, however slow the queued ones are.
    this.queuedEmailSemaphore = new Semaphore(connectionCount - 1);
    this.transporter = createTransport(
      {
        url: smtpUrl,
        pool: true,
        maxConnections: connectionCount,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        idleTimeout: IDLE_TIMEOUT_MS,
        socketTimeout: REPLY_TIMEOUT_MS,
      },
      { from },
    );
    this.transporter.use('stream', ({ data: { signal }, message }, done) => {
      if (signal) {
        message.processFunc(stream =>
          stream.once('end', () => this.transmittedSignals.add(signal)),
        );
      }
      done();
    });
  }

  async sendEmail(email: Email): Promise<void> {
    const signal = AbortSignal.timeout(INLINE_SEND_TIMEOUT_MS);
    await this.transporter.sendMail({ ...email, signal }).catch((error: NodemailerError) => {
      // A relay that has the whole email and has not rejected it most likely delivers it.
      const isOnlyUnacknowledged = this.transmittedSignals.has(signal) && !error.responseCode;
      if (!isOnlyUnacknowledged) {
        throw toMailerError(error);
      }
    });
  }

  async sendQueuedEmail(email: Email, emailId: string): Promise<void> {
    const messageId = `<${emailId}@${this.senderDomain}>`;
    await this.queuedEmailSemaphore
      .runTask(() => this.transporter.sendMail({ ...email, messageId }))
      .catch((error: NodemailerError) => {
        throw toMailerError(error);
      });
  }
}
