import { addMilliseconds } from '../../common/dates.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { isCommittable, type Importers } from './importer.js';
import { IMPORT_STALL_TIMEOUT_MS, UNFINISHED_IMPORT_LIFETIME_MS } from './imports.limits.js';
import {
  deleteUnfinishedImports,
  failStalledImports,
  findImport,
  findSourceTable,
  insertImportJob,
  lockSectionImports,
  updateImport,
  updateProgress,
  type ImportDetailRow,
} from './imports.repository.js';
import type { ImportPreview } from './imports.schemas.js';

function getNewCount(preview: ImportPreview): number {
  return preview.report?.newCount ?? 0;
}

/** A completed import is kept indefinitely, so it holds counts and no names or addresses. */
function omitRecords({ report }: ImportPreview): ImportPreview {
  return { questions: [], report: report && { ...report, records: [], duplicates: [] } };
}

/** Runs committed imports as background jobs, each in one transaction. */
export class ImportRunService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly importers: Importers,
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
    const { db, clock, logger } = this.dependencies;
    try {
      const row = await findImport(db, importId);
      if (row) {
        await db.transaction().execute(transaction => this.saveRecords(transaction, row));
      }
    } catch (error) {
      logger.error({ err: error, importId }, 'Import failed');
      await updateImport(db, importId, ['running'], { status: 'failed', updatedAt: clock.now() });
    }
  }

  async expireImports(): Promise<void> {
    const { db, clock } = this.dependencies;
    await failStalledImports(db, addMilliseconds(clock.now(), -IMPORT_STALL_TIMEOUT_MS));
    await deleteUnfinishedImports(db, addMilliseconds(clock.now(), -UNFINISHED_IMPORT_LIFETIME_MS));
  }

  private async saveRecords(transaction: Transaction, row: ImportDetailRow): Promise<void> {
    const { clock } = this.dependencies;
    await lockSectionImports(transaction, row.section);
    const table = await findSourceTable(transaction, row.id, 'running');
    if (!table) {
      return;
    }

    // The database may have changed since the preview. The manager confirms a larger import again.
    const plan = await this.importers[row.kind].createPlan(transaction, { ...row, table });
    if (!isCommittable(plan.preview) || getNewCount(plan.preview) > getNewCount(row.preview)) {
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
