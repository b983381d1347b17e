import { onlineManager } from '@tanstack/react-query';
import type { ErrorReporter } from '../../platform/types';
import { storage } from '../../stores/storage';
import type { ErrorReport, ErrorSource } from '../../types/errorReports';
import type { Unsubscribe } from '../../types/subscriptions';
import { isClientError } from '../../utils/apiError';
import { Mutex } from '../../utils/mutex';
import { sendErrorReport } from '../system/systemService';
import { createErrorReport } from './createErrorReport';

const STORAGE_KEY = 'errorReports:v1';
/** Limits both the reports of one launch and those that are stored. */
const REPORT_MAX_COUNT = 10;

async function readStoredReports(): Promise<ErrorReport[]> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
}

/** Sends reports to the server's log. Each is stored first, so that it survives a crash or an outage. */
export class ServerErrorReporter implements ErrorReporter {
  private readonly fingerprints = new Set<string>();
  private readonly storageMutex = new Mutex();
  private readonly deliveryMutex = new Mutex();
  private isDeliveryStarted = false;

  async reportError(error: unknown, source: ErrorSource): Promise<void> {
    try {
      const report = createErrorReport(error, source);
      const fingerprint = JSON.stringify([report.errorName, report.errorCode, report.frames]);
      if (this.fingerprints.has(fingerprint) || this.fingerprints.size >= REPORT_MAX_COUNT) {
        return;
      }
      this.fingerprints.add(fingerprint);
      await this.updateStoredReports(reports => [...reports, report].slice(0, REPORT_MAX_COUNT));
      this.requestDelivery();
    } catch {
      // A rejection here would be reported in turn, without end.
    }
  }

  startDelivery(): Unsubscribe {
    this.isDeliveryStarted = true;
    this.requestDelivery();
    const unsubscribe = onlineManager.subscribe(() => this.requestDelivery());
    return () => {
      this.isDeliveryStarted = false;
      unsubscribe();
    };
  }

  /** After a failure, the remaining reports wait for the next reconnect or launch. */
  private requestDelivery(): void {
    if (this.isDeliveryStarted && onlineManager.isOnline()) {
      this.deliveryMutex.runExclusive(() => this.sendStoredReports()).catch(() => undefined);
    }
  }

  private async sendStoredReports(): Promise<void> {
    for (const report of await readStoredReports()) {
      try {
        await sendErrorReport(report);
      } catch (error) {
        // A report that the server rejects, as over its rate limit, is dropped.
        if (!isClientError(error)) {
          throw error;
        }
      }
      await this.updateStoredReports(reports => reports.slice(1));
    }
  }

  private updateStoredReports(update: (reports: ErrorReport[]) => ErrorReport[]): Promise<void> {
    return this.storageMutex.runExclusive(async () =>
      storage.setItem(STORAGE_KEY, JSON.stringify(update(await readStoredReports()))),
    );
  }
}
