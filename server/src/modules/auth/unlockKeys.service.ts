import { addMilliseconds, HOUR_MS } from '../../common/dates.js';
import { TooManyRequestsError, ValidationError } from '../../common/errors.js';
import { generateAlphanumericCode } from '../../common/randomCodes.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Dependencies } from '../../dependencies.js';
import type { Contact } from '../users/users.schemas.js';
import { UNLOCK_KEY_LIFETIME_HOURS, UNLOCK_KEYS_PER_RECIPIENT } from './auth.limits.js';
import type { OneTimeCodeService } from './oneTimeCodes.service.js';
import {
  deleteKeysExpiredBefore,
  deleteUnlockKey,
  hasUnexpiredKey,
  insertUnlockKey,
} from './unlockKeys.repository.js';

// 80 bits, so that a key needs no attempt limit, which someone else could use up.
const KEY_GROUP_COUNT = 4;
const KEY_GROUP_LENGTH = 4;

function generateKey(): string {
  return Array.from({ length: KEY_GROUP_COUNT }, () =>
    generateAlphanumericCode(KEY_GROUP_LENGTH),
  ).join('-');
}

function composeUnlockText(recipient: string, unlockKey: string): string {
  const query = new URLSearchParams({ recipient, unlockKey }).toString();
  return [
    'There were too many attempts to sign in to Quadra as you, so we paused them.',
    `To sign in now, open this link on your phone:\nquadra://unlock?${query}`,
    `Or enter this unlock key in the app: ${unlockKey}`,
    `It works for one sign-in within ${UNLOCK_KEY_LIFETIME_HOURS} hours. Never share it. If you are not signing in, ignore this message.`,
  ].join('\n\n');
}

/** Anyone can use up a recipient's sign-in limits, but only the recipient gets the key that lifts them. */
export class UnlockKeyService {
  private readonly recipientLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly oneTimeCodeService: OneTimeCodeService,
  ) {
    this.recipientLimiter = new RateLimiter(dependencies.pool, UNLOCK_KEYS_PER_RECIPIENT);
  }

  /** Sends a key, unless `contact` has an unused one from the last hour. Earlier keys stay valid. */
  async ensureKeySent(contact: Contact): Promise<void> {
    try {
      await this.recipientLimiter.countRequest(contact.value);
    } catch (error) {
      if (error instanceof TooManyRequestsError) {
        return;
      }
      throw error;
    }

    try {
      await this.sendKey(contact);
    } catch (error) {
      await this.recipientLimiter.resetCount(contact.value);
      throw error;
    }
  }

  /** Returns an id that is the same for every spelling of `unlockKey`. */
  async verifyKey(contact: Contact, unlockKey: string): Promise<string> {
    const { db, clock } = this.dependencies;
    const keyHash = this.hashKey(contact, unlockKey);
    if (!(await hasUnexpiredKey(db, keyHash, clock.now()))) {
      throw new ValidationError({
        unlockKey: {
          code: 'unlock_key_invalid',
          message: 'The key has expired, was used or was not sent to this recipient',
        },
      });
    }
    return keyHash.toString('hex');
  }

  /** The recipient can then get another key at once, such as for a second phone. */
  async consumeKey(contact: Contact, unlockKey: string): Promise<void> {
    await this.recipientLimiter.resetCount(contact.value);
    await deleteUnlockKey(this.dependencies.db, this.hashKey(contact, unlockKey));
  }

  deleteExpiredKeys(): Promise<void> {
    const { db, clock } = this.dependencies;
    return deleteKeysExpiredBefore(db, clock.now());
  }

  private async sendKey(contact: Contact): Promise<void> {
    const { db, clock } = this.dependencies;
    const unlockKey = generateKey();
    await insertUnlockKey(db, {
      keyHash: this.hashKey(contact, unlockKey),
      expiresAt: addMilliseconds(clock.now(), UNLOCK_KEY_LIFETIME_HOURS * HOUR_MS),
    });
    await this.oneTimeCodeService.sendMessage(
      contact,
      'Unlock your Quadra sign-in',
      composeUnlockText(contact.value, unlockKey),
    );
  }

  private hashKey(contact: Contact, unlockKey: string): Buffer {
    const characters = unlockKey.replace(/\W/g, '').toUpperCase();
    return this.oneTimeCodeService.hashCode(`unlock:${contact.value}`, characters);
  }
}
