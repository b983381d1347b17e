import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { AccountImporter } from './accounts/accountImporter.js';
import type { DecisionList } from './decisions.js';
import { sortByRow, type ImportStep } from './importer.js';
import { PREVIEW_MAX_ERROR_COUNT } from './imports.limits.js';
import type { ImportDetailRow } from './imports.repository.js';
import type { ImportPreview } from './imports.schemas.js';
import type { FileContent } from './importTasks.js';
import type { InvoiceImporter } from './invoices/invoiceImporter.js';
import { parseBatches } from './jsonBatches.js';

type ImportSource = Pick<
  ImportDetailRow,
  'id' | 'section' | 'kind' | 'fileName' | 'createdBy' | 'columnChoice' | 'formats'
>;

export function isCommittable(preview: ImportPreview): boolean {
  return preview.report?.errorCount === 0;
}

/** Computes what an import would do, for its preview and again for its run. It writes nothing. */
export class ImportPlanner {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly accountImporter: AccountImporter,
    private readonly invoiceImporter: InvoiceImporter,
  ) {}

  /** Waits for a thread, so it must not be called inside a transaction. */
  readContent(source: ImportSource, tableJson: string): Promise<FileContent> {
    const { taskRunner, config } = this.dependencies;
    const { section, kind, columnChoice, formats } = source;
    return taskRunner.runTask('readImportRecords', {
      section,
      kind,
      currency: config.CURRENCY,
      tableJson,
      columnChoice,
      formats,
    });
  }

  async createPlan(
    db: Database,
    { id: importId, section, fileName, createdBy }: ImportSource,
    { mapping, questions, records }: FileContent,
    decisions: DecisionList,
  ): Promise<{ preview: ImportPreview; steps: ImportStep[] }> {
    if (!records) {
      return { preview: { mapping, questions }, steps: [] };
    }
    const context = { db, importId, section, fileName, createdBy, decisions };
    const plan =
      'accounts' in records
        ? await this.accountImporter.createPlan(context, await parseBatches(records.accounts))
        : await this.invoiceImporter.createPlan(context, {
            invoices: await parseBatches(records.invoices),
            accountReferences: await parseBatches(records.accountReferences),
          });
    const report = {
      ...plan.report,
      errorCount: plan.errors.length + records.errorCount,
      errors: sortByRow([...plan.errors, ...records.errors]).slice(0, PREVIEW_MAX_ERROR_COUNT),
    };
    return {
      preview: { mapping, questions, decisionGroups: decisions.listGroups(), report },
      steps: plan.steps,
    };
  }
}
