import { createTransport, type Transporter } from 'nodemailer';
import type { Email, Mailer } from './mailer.js';

// Shorter than the app's 15 s request timeout, because sign-in codes are sent inline.
const SMTP_TIMEOUT_MS = 10_000;

/** A reply to DATA can quote the email, and with it a code, which would then reach the log. */
function omitContentReply(error: unknown): unknown {
  if (
    error instanceof Error &&
    'command' in error &&
    error.command === 'DATA' &&
    'responseCode' in error
  ) {
    return new Error(
      `The SMTP server rejected the email's content with reply code ${String(error.responseCode)}`,
    );
  }
  return error;
}

export class SmtpMailer implements Mailer {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, from: string) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from },
    );
  }

  async sendEmail(email: Email): Promise<void> {
    try {
      await this.transporter.sendMail(email);
    } catch (error) {
      throw omitContentReply(error);
    }
  }
}
