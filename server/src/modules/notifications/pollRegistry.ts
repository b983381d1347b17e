import { ServiceUnavailableError, TooManyRequestsError } from '../../common/errors.js';
import type { DatabasePool } from '../../database/pool.js';
import { PUSH_LIMITS } from './notifications.limits.js';
import type { PushRecipient } from './push.schemas.js';
import { WakeQueue } from './wakeQueue.js';

type PollOutcome = 'woken' | 'closed';

export type OpenPoll = {
  outcome: Promise<PollOutcome>;
  /** Settles `outcome` and unregisters the poll. Later calls have no effect. */
  finish: (outcome: PollOutcome) => void;
};

/** The polls that wait in this process. Each holds a timer, and no database connection. */
export class PollRegistry {
  /** An address is a user id or an audience. */
  private readonly pollsByAddress = new Map<string, Set<OpenPoll>>();
  private readonly wakeQueue: WakeQueue<OpenPoll>;
  private isClosed = false;

  constructor(pool: DatabasePool) {
    this.wakeQueue = new WakeQueue(
      poll => poll.finish('woken'),
      () => pool.isCongested(),
    );
  }

  /** Registers a poll that finishes as "closed" after `timeoutMs`, unless it is woken first. */
  openPoll({ userId, audiences }: PushRecipient, timeoutMs: number): OpenPoll {
    if (this.isClosed) {
      throw new ServiceUnavailableError('shutting_down', 'The server is shutting down');
    }
    const pollCount = this.countPolls(userId);
    if (pollCount >= PUSH_LIMITS.openPollsPerUserMaxCount) {
      throw new TooManyRequestsError(
        'too_many_polls',
        `User ${userId} already has ${pollCount} open polls`,
        PUSH_LIMITS.waitMaxSeconds,
      );
    }

    const addresses = [userId, ...audiences];
    let resolveOutcome: (outcome: PollOutcome) => void;
    const timer = setTimeout(() => poll.finish('closed'), timeoutMs);
    const poll: OpenPoll = {
      outcome: new Promise(resolve => (resolveOutcome = resolve)),
      finish: outcome => {
        clearTimeout(timer);
        addresses.forEach(address => this.removePoll(address, poll));
        this.wakeQueue.removePoll(poll);
        resolveOutcome(outcome);
      },
    };
    addresses.forEach(address => this.addPoll(address, poll));
    return poll;
  }

  countPolls(userId: string): number {
    return this.pollsByAddress.get(userId)?.size ?? 0;
  }

  wakePolls(addresses: string[]): void {
    this.wakeQueue.wakePolls(addresses.flatMap(address => this.listPolls(address)));
  }

  /** Finishes every poll, and rejects new ones. */
  close(): void {
    this.isClosed = true;
    this.listPolls('everyone').forEach(poll => poll.finish('closed'));
  }

  private listPolls(address: string): OpenPoll[] {
    return [...(this.pollsByAddress.get(address) ?? [])];
  }

  private addPoll(address: string, poll: OpenPoll): void {
    const polls = this.pollsByAddress.get(address) ?? new Set();
    this.pollsByAddress.set(address, polls.add(poll));
  }

  private removePoll(address: string, poll: OpenPoll): void {
    const polls = this.pollsByAddress.get(address);
    if (polls?.delete(poll) && polls.size === 0) {
      this.pollsByAddress.delete(address);
    }
  }
}
