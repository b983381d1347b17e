import { createHmac } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../common/dates.js';
import { ServiceUnavailableError } from '../../common/errors.js';
import { LIMITS } from '../../common/limits.js';
import { generateNumericCode } from '../../common/randomCodes.js';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../users/users.schemas.js';

type OneTimeCode = { code: string; codeHash: Buffer; expiresAt: Date };

export type CodeMessage = {
  code: string;
  subject: string;
  /** Completes the sentence "123456 is …". */
  description: string;
  /** A second paragraph, for a recipient who did not request the code. */
  warning?: string;
};

/** Generates, hashes and delivers one-time codes. The caller stores the hash and counts attempts. */
export class OneTimeCodeService {
  constructor(private readonly dependencies: Dependencies) {}

  /** The code is valid only for `scope`, such as a recipient or a document. */
  generateCode(scope: string): OneTimeCode {
    const now = this.dependencies.clock.now();
    const code = generateNumericCode(LIMITS.codeLength);
    return {
      code,
      codeHash: this.hashCode(scope, code),
      expiresAt: addMilliseconds(now, LIMITS.codeLifetimeMinutes * MINUTE_MS),
    };
  }

  hashCode(scope: string, code: string): Buffer {
    const { CODE_HASH_KEY } = this.dependencies.config;
    return createHmac('sha256', CODE_HASH_KEY).update(`${scope}:${code}`).digest();
  }

  sendCode(contact: Contact, { code, subject, description, warning }: CodeMessage): Promise<void> {
    const text =
      `${code} is ${description}. It works for ${LIMITS.codeLifetimeMinutes} minutes. ` +
      'Never share it: our staff will not ask for it.';
    return this.sendMessage(contact, subject, warning ? `${text}\n\n${warning}` : text);
  }

  /** Bypasses the email queue, so that a failure reaches the response. */
  async sendMessage(contact: Contact, subject: string, text: string): Promise<void> {
    const { kind } = contact;
    try {
      await this.deliverMessage(contact, subject, text);
    } catch (error) {
      this.dependencies.logger.error({ err: error, kind }, 'One-time code delivery failed');
      throw new ServiceUnavailableError(
        'code_delivery_failed',
        `The code could not be sent by ${kind}`,
      );
    }
  }

  private deliverMessage(
    { kind, value: to }: Contact,
    subject: string,
    text: string,
  ): Promise<void> {
    const { mailer, smsSender } = this.dependencies;
    if (kind === 'email') {
      return mailer.sendEmail({ to, subject, text });
    }
    if (!smsSender) {
      throw new Error('No SMS sender is configured');
    }
    return smsSender.sendSms({ to, text });
  }
}
