/** Runs at most `permitCount` tasks at a time. The others wait in order of arrival. */
export class Semaphore {
  private readonly waiters: (() => void)[] = [];

  constructor(private permitCount: number) {}

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.acquirePermit();
    try {
      return await task();
    } finally {
      this.releasePermit();
    }
  }

  private async acquirePermit(): Promise<void> {
    if (this.permitCount > 0) {
      this.permitCount -= 1;
    } else {
      await new Promise<void>(resolve => this.waiters.push(resolve));
    }
  }

  private releasePermit(): void {
    const resumeWaiter = this.waiters.shift();
    if (resumeWaiter) {
      resumeWaiter();
    } else {
      this.permitCount += 1;
    }
  }
}
