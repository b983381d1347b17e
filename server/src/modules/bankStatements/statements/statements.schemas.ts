import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  amountSchema,
  billingSectionSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import {
  columnMappingSchema,
  type ConfirmedColumnChoice,
} from '../../imports/columns/columns.schemas.js';
import {
  formatQuestionSchema,
  importSchema,
  rowErrorSchema,
  type ImportFormats,
} from '../../imports/imports.schemas.js';

export const sectionQuerySchema = z.object({ section: billingSectionSchema });

const encodingSchema = z
  .enum(['utf-8', 'windows-1252', 'windows-1250', 'windows-1251', 'utf-16le'])
  .meta({ id: 'TextEncoding', description: 'Applies unless the file declares its own' });

export const createStatementQuerySchema = sectionQuerySchema.extend({
  encoding: encodingSchema.optional(),
});
export type CreateStatementQuery = z.infer<typeof createStatementQuerySchema>;

export const listStatementsQuerySchema = pageQuerySchema.extend(sectionQuerySchema.shape);
export type ListStatementsQuery = z.infer<typeof listStatementsQuerySchema>;

export const statementCursorSchema = z.object({ createdAt: timestampSchema, id: idSchema });
export type StatementCursor = z.infer<typeof statementCursorSchema>;

export const commitJobSchema = z.object({ statementId: idSchema, actorId: idSchema });
export type CommitJob = z.infer<typeof commitJobSchema>;

export type TableAnswers = { columnChoice: ConfirmedColumnChoice | null; formats: ImportFormats };

const tableReportSchema = z
  .object({
    mapping: columnMappingSchema,
    questions: z.array(formatQuestionSchema),
    errorCount: z.int(),
    errors: z.array(rowErrorSchema).meta({ description: 'The first errors, in row order' }),
  })
  .meta({
    id: 'BankStatementTable',
    description: 'Present while a CSV or XLSX file has an open question or an error',
  });
export type TableReport = z.infer<typeof tableReportSchema>;

const fileTotalsSchema = z.object({
  firstDate: dateSchema.nullable(),
  lastDate: dateSchema.nullable(),
  creditCount: z.int().meta({ description: 'All booked incoming transfers, in any currency' }),
  creditTotal: amountSchema,
  outgoingCount: z.int(),
  pendingCount: z.int().meta({ description: 'Entries that are not booked, or are filtered out' }),
  otherCurrencyCount: z.int(),
});
export type FileTotals = z.infer<typeof fileTotalsSchema>;

const warningSchema = z.enum(['balance_mismatch', 'other_account', 'other_sheets']);
export type StatementWarning = z.infer<typeof warningSchema>;

export const bankStatementSchema = z
  .object({
    ...importSchema.omit({ kind: true }).shape,
    ...fileTotalsSchema.shape,
    transferCount: z
      .int()
      .meta({ description: "The incoming transfers in the district's currency" }),
    transferTotal: amountSchema,
    duplicateCount: z.int().meta({
      description: 'Transfers that an earlier statement had, except those that were still matched',
    }),
    matchedCount: z.int().meta({ description: 'The transfers that a commit would record now' }),
    recordedCount: z.int(),
    reviewCount: z.int(),
    likelyDuplicateCount: z.int().meta({
      description: 'The part of `reviewCount` that resembles an earlier payment or transfer',
    }),
    skippedCount: z.int().meta({
      description: 'Includes outgoing and pending entries, and those in other currencies',
    }),
    canDelete: z.boolean().meta({
      description: 'False during a commit, and when a recorded transfer is in no other statement',
    }),
    warnings: z.array(warningSchema),
    table: tableReportSchema.optional(),
  })
  .meta({ id: 'BankStatement' });
export type BankStatement = z.infer<typeof bankStatementSchema>;

export const statementSummarySchema = z
  .object({
    lastDate: dateSchema.nullable().meta({ description: 'The latest day that a statement covers' }),
    matchedCount: z.int(),
    reviewCount: z.int(),
  })
  .meta({ id: 'BankStatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;
