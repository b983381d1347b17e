import { ServiceUnavailableError, TooManyRequestsError } from '../../common/errors.js';
import { PUSH_LIMITS } from './notifications.limits.js';

type PollOutcome = 'woken' | 'closed';

export type OpenPoll = {
  outcome: Promise<PollOutcome>;
  /** Settles `outcome` and unregisters the poll. Later calls have no effect. */
  finish: (outcome: PollOutcome) => void;
};

/** The polls that wait in this process. Each holds a timer, and no database connection. */
export class PollRegistry {
  private readonly pollsByUserId = new Map<string, Set<OpenPoll>>();
  private isClosed = false;

  /** Registers a poll that finishes as "closed" after `timeoutMs`, unless it is woken first. */
  openPoll(userId: string, timeoutMs: number): OpenPoll {
    if (this.isClosed) {
      throw new ServiceUnavailableError('shutting_down', 'The server is shutting down');
    }
    const polls = this.pollsByUserId.get(userId) ?? new Set();
    if (polls.size >= PUSH_LIMITS.openPollsPerUserMaxCount) {
      throw new TooManyRequestsError(
        'too_many_polls',
        `User ${userId} already has ${polls.size} open polls`,
        PUSH_LIMITS.waitMaxSeconds,
      );
    }

    let resolveOutcome: (outcome: PollOutcome) => void;
    const timer = setTimeout(() => poll.finish('closed'), timeoutMs);
    const poll: OpenPoll = {
      outcome: new Promise(resolve => (resolveOutcome = resolve)),
      finish: outcome => {
        clearTimeout(timer);
        if (polls.delete(poll) && polls.size === 0) {
          this.pollsByUserId.delete(userId);
        }
        resolveOutcome(outcome);
      },
    };
    this.pollsByUserId.set(userId, polls.add(poll));
    return poll;
  }

  countPolls(userId: string): number {
    return this.pollsByUserId.get(userId)?.size ?? 0;
  }

  wakePolls(userId: string): void {
    this.pollsByUserId.get(userId)?.forEach(poll => poll.finish('woken'));
  }

  wakeAllPolls(): void {
    this.finishAllPolls('woken');
  }

  /** Finishes every poll, and refuses new ones. */
  close(): void {
    this.isClosed = true;
    this.finishAllPolls('closed');
  }

  private finishAllPolls(outcome: PollOutcome): void {
    this.pollsByUserId.forEach(polls => polls.forEach(poll => poll.finish(outcome)));
  }
}
