import type { ErrorReporter } from '../../src/platform/types';

export class FakeErrorReporter implements ErrorReporter {
  reports = [];

  async reportError(error, source) {
    this.reports.push({ error, source });
  }

  startDelivery() {
    return () => undefined;
  }
}
