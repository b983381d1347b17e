import { writeWorkbook } from '../common/workbook.js';
import {
  readStatementFile,
  readStatementRows,
} from '../modules/bankStatements/readers/statementTasks.js';
import { renderBillingPdf, renderCombinedPdf } from '../modules/billing/documents/pdfRenderer.js';
import { preparePdfSignature } from '../modules/documents/pdfSignature/signaturePlaceholder.js';
import { validatePdf } from '../modules/files/pdfValidation.js';
import { readImportRecords, readImportTable } from '../modules/imports/importTasks.js';

/**
 * The CPU-bound functions that run outside the event loop. A task's input and result must survive
 * `structuredClone`, so a Buffer arrives as a Uint8Array.
 */
export const THREAD_TASKS = {
  readImportRecords,
  readImportTable,
  readStatementFile,
  readStatementRows,
  renderBillingPdf,
  renderCombinedPdf,
  preparePdfSignature,
  validatePdf,
  writeWorkbook,
};

type ThreadTasks = typeof THREAD_TASKS;
export type TaskName = keyof ThreadTasks;
export type TaskInput<Name extends TaskName> = Parameters<ThreadTasks[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<ThreadTasks[Name]>>;

export type TaskRunner = {
  /** Rejects with the task's HttpError, or with status 503 when the task's queue is full. */
  runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>): Promise<TaskResult<Name>>;
};
