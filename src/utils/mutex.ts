/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitForUnlock(): Promise<void> {
    await this.lastTask;
  }
}
