import type { Logger } from 'pino';
import type { Email, Mailer } from '../src/adapters/mailer.js';
import type { Sms, SmsSender } from '../src/adapters/smsSender.js';
import { normalizeEmailAddress } from '../src/common/emailAddresses.js';

const MAX_MESSAGE_COUNT = 5000;

/** Keeps emails and SMS in memory and writes them to the log, instead of delivering them. */
export class MessageLog implements Mailer, SmsSender {
  private readonly messages: Email[] = [];

  constructor(private readonly logger: Logger) {}

  sendEmail(email: Email): Promise<void> {
    this.logger.info(`Message to ${email.to}: ${email.text}`);
    this.messages.unshift(email);
    this.messages.splice(MAX_MESSAGE_COUNT);
    return Promise.resolve();
  }

  sendQueuedEmail(email: Email): Promise<void> {
    return this.sendEmail(email);
  }

  sendSms(sms: Sms): Promise<void> {
    return this.sendEmail({ ...sms, subject: 'SMS' });
  }

  /** Lists the messages to `recipient`, or to anyone, newest first. */
  listMessages(recipient?: string): Email[] {
    const storedRecipient = recipient && normalizeEmailAddress(recipient);
    return this.messages.filter(message => !recipient || message.to === storedRecipient);
  }

  findLatestCode(recipient: string): string | undefined {
    return this.listMessages(recipient)
      .map(message => /^\d{6}\b/.exec(message.text)?.[0])
      .find(code => code !== undefined);
  }
}
