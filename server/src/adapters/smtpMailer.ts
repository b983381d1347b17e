import { createTransport, type Transporter } from 'nodemailer';
import type { Email, Mailer } from './mailer.js';

// Shorter than the app's 15 s request timeout, because sign-in codes are sent inline.
const SMTP_TIMEOUT_MS = 10_000;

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
    await this.transporter.sendMail(email);
  }
}
