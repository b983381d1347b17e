const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 100;

/**
 * Wakes up to BATCH_SIZE polls at once, and more at 100 a second. Each woken app refetches its
 * screens, so waking thousands together would overload the server.
 */
export class WakeQueue<Poll> {
  private readonly waitingPolls = new Set<Poll>();
  private timer: NodeJS.Timeout | undefined;

  /** While `isPaused` returns true, a queued poll ends only by its timeout. */
  constructor(
    private readonly wakePoll: (poll: Poll) => void,
    private readonly isPaused: () => boolean,
  ) {}

  wakePolls(polls: Poll[]): void {
    if (polls.length <= BATCH_SIZE) {
      polls.forEach(this.wakePoll);
      return;
    }
    polls.forEach(poll => this.waitingPolls.add(poll));
    this.timer ??= setInterval(() => this.wakeNextBatch(), BATCH_INTERVAL_MS);
  }

  removePoll(poll: Poll): void {
    this.waitingPolls.delete(poll);
  }

  private wakeNextBatch(): void {
    if (this.waitingPolls.size > 0 && this.isPaused()) {
      return;
    }
    for (const poll of [...this.waitingPolls].slice(0, BATCH_SIZE)) {
      this.removePoll(poll);
      this.wakePoll(poll);
    }
    if (this.waitingPolls.size === 0) {
      clearInterval(this.timer);
      this.timer = undefined;
    }
  }
}
