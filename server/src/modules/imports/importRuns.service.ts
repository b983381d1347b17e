import { setTimeout } from 'node:timers/promises';
import { addMilliseconds } from '../../common/dates.js';
import { toCents } from '../../common/money.js';
import { isDatabaseUnavailableError } from '../../database/availability.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { DecisionList } from './decisions.js';
import { isCommittable, type ImportPlanner } from './importPlanner.js';
import { IMPORT_STALL_TIMEOUT_MS, UNFINISHED_IMPORT_LIFETIME_MS } from './imports.limits.js';
import {
  deleteUnfinishedImports,
  failStalledImports,
  findImport,
  findTableJson,
  insertImportJob,
  lockRunningImport,
  tryLockSectionImports,
  updateImport,
  updateProgress,
  type ImportDetailRow,
} from './imports.repository.js';
import type { ImportPreview } from './imports.schemas.js';
import type { FileContent } from './importTasks.js';

const SECTION_LOCK_RETRY_SECONDS = 2;
const FAILURE_SAVE_ATTEMPT_COUNT = 60;
const FAILURE_SAVE_INTERVAL_MS = 1000;

function exceedsPreview({ report }: ImportPreview, { report: confirmed }: ImportPreview): boolean {
  return (
    (report?.newCount ?? 0) > (confirmed?.newCount ?? 0) ||
    toCents(report?.totalAmount ?? '0.00') > toCents(confirmed?.totalAmount ?? '0.00')
  );
}

/** A completed import is kept indefinitely, so it holds counts and no names or addresses. */
function omitRecords({ report }: ImportPreview): ImportPreview {
  return { questions: [], report: report && { ...report, records: [], duplicates: [] } };
}

/** Runs committed imports as background jobs, each in one transaction. */
export class ImportRunService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly planner: ImportPlanner,
  ) {}

  /** Does nothing when the import is already running or completed. */
  async enqueueImport(importId: string): Promise<void> {
    const { db, clock } = this.dependencies;
    await db.transaction().execute(async transaction => {
      const changes = { status: 'running', progressPercent: 0, updatedAt: clock.now() } as const;
      if (await updateImport(transaction, importId, ['draft', 'failed'], changes)) {
        await insertImportJob(transaction, importId);
      }
    });
  }

  async runImport(importId: string): Promise<void> {
    const { db, logger } = this.dependencies;
    try {
      const row = await findImport(db, importId);
      const tableJson = await findTableJson(db, importId, 'running');
      if (row && tableJson) {
        const content = await this.planner.readContent(row, tableJson);
        await db.transaction().execute(transaction => this.saveRecords(transaction, row, content));
      }
    } catch (error) {
      logger.error({ err: error, importId }, 'Import failed');
      await this.saveFailure(importId);
    }
  }

  async expireImports(): Promise<void> {
    const { db, clock } = this.dependencies;
    await failStalledImports(db, addMilliseconds(clock.now(), -IMPORT_STALL_TIMEOUT_MS));
    await deleteUnfinishedImports(db, addMilliseconds(clock.now(), -UNFINISHED_IMPORT_LIFETIME_MS));
  }

  /** Retries while the database is unavailable, which is the usual cause of the failure. */
  private async saveFailure(importId: string, attemptNumber = 1): Promise<void> {
    const { db, clock } = this.dependencies;
    try {
      await updateImport(db, importId, ['running'], { status: 'failed', updatedAt: clock.now() });
    } catch (error) {
      if (!isDatabaseUnavailableError(error) || attemptNumber === FAILURE_SAVE_ATTEMPT_COUNT) {
        throw error;
      }
      await setTimeout(FAILURE_SAVE_INTERVAL_MS);
      await this.saveFailure(importId, attemptNumber + 1);
    }
  }

  private async saveRecords(
    transaction: Transaction,
    row: ImportDetailRow,
    content: FileContent,
  ): Promise<void> {
    const { clock } = this.dependencies;
    if (!(await tryLockSectionImports(transaction, row.section))) {
      await insertImportJob(transaction, row.id, SECTION_LOCK_RETRY_SECONDS);
      return;
    }
    if (!(await lockRunningImport(transaction, row.id))) {
      return;
    }

    // The database may have changed since the preview. The manager confirms a larger import again.
    const decisions = new DecisionList(row.decisionActions);
    const plan = await this.planner.createPlan(transaction, row, content, decisions);
    if (!isCommittable(plan.preview) || exceedsPreview(plan.preview, row.preview)) {
      await updateImport(transaction, row.id, ['running'], {
        status: 'draft',
        preview: JSON.stringify(plan.preview),
        updatedAt: clock.now(),
      });
      return;
    }

    for (const [index, runStep] of plan.steps.entries()) {
      // The plan counts as a finished first step.
      this.reportProgress(row.id, (index + 1) / (plan.steps.length + 1));
      await runStep(transaction);
    }

    const isCompleted = await updateImport(transaction, row.id, ['running'], {
      status: 'completed',
      preview: JSON.stringify(omitRecords(plan.preview)),
      progressPercent: 100,
      sourceTable: null,
      columnChoice: null,
      decisionActions: '{}',
      updatedAt: clock.now(),
    });
    if (!isCompleted) {
      throw new Error(`Import ${row.id} was reported as failed while it ran, and is rolled back`);
    }
  }

  /**
   * Writes outside the import's transaction, so that the progress is visible before the commit.
   * It is not awaited, because a transaction that waits for a pool connection can deadlock.
   */
  private reportProgress(importId: string, fraction: number): void {
    const { db, clock, logger } = this.dependencies;
    updateProgress(db, importId, Math.floor(fraction * 100), clock.now()).catch((error: unknown) =>
      logger.warn({ err: error, importId }, 'Import progress was not saved'),
    );
  }
}
