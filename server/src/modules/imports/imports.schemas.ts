import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  amountSchema,
  billingSectionSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { columnMappingSchema } from './columns/columns.schemas.js';

const importKindSchema = z.enum(['accounts', 'invoices']).meta({ id: 'ImportKind' });
export type ImportKind = z.infer<typeof importKindSchema>;

export const importTargetSchema = z.object({
  section: billingSectionSchema,
  kind: importKindSchema,
});
export type ImportTarget = z.infer<typeof importTargetSchema>;

const dateOrderSchema = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

const decimalSeparatorSchema = z.enum(['point', 'comma']);
export type DecimalSeparator = z.infer<typeof decimalSeparatorSchema>;

export const importFormatsSchema = z
  .object({
    dateOrder: dateOrderSchema.optional(),
    decimalSeparator: decimalSeparatorSchema.optional(),
  })
  .meta({ id: 'ImportFormats' });
export type ImportFormats = z.infer<typeof importFormatsSchema>;

const formatSchema = z.enum([...dateOrderSchema.options, ...decimalSeparatorSchema.options]);

export const formatQuestionSchema = z
  .object({
    name: importFormatsSchema.keyof(),
    example: z.string().meta({ description: 'A cell whose value depends on the answer' }),
    options: z.array(
      z.object({
        format: formatSchema,
        exampleValue: z.string().nullable().meta({ description: 'An ISO date or an amount' }),
        exactValue: z.string().optional().meta({
          description:
            'Given when the value has a fraction of a cent, as a quantity or a unit price can',
        }),
      }),
    ),
    answer: formatSchema.optional(),
  })
  .meta({ id: 'ImportQuestion' });
export type FormatQuestion = z.infer<typeof formatQuestionSchema>;

export const rowErrorSchema = z
  .object({
    rowNumber: z.int().meta({ description: 'As a spreadsheet numbers it' }),
    cell: z
      .object({ columnLetter: z.string(), header: z.string(), text: z.string() })
      .nullable()
      .meta({ description: 'Null when the error concerns the whole row' }),
    code: z.string(),
    limit: z.number().optional(),
    otherRowNumber: z.int().optional().meta({ description: 'The row that it conflicts with' }),
  })
  .meta({ id: 'ImportRowError' });
export type RowError = z.infer<typeof rowErrorSchema>;

const accountChangeSchema = z
  .object({
    field: z.enum(['name', 'className', 'email']),
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
  })
  .meta({ id: 'ImportChange' });
export type AccountChange = z.infer<typeof accountChangeSchema>;

const importRecordSchema = z
  .object({
    rowNumber: z.int(),
    accountName: z.string(),
    previousName: z.string().optional().meta({ description: 'The stored name that is replaced' }),
    details: z.array(z.string()),
    dueDate: dateSchema.optional(),
    amount: amountSchema.optional(),
    changes: z.array(accountChangeSchema).optional().meta({ description: 'Of a stored account' }),
  })
  .meta({ id: 'ImportRecord' });
export type ImportRecord = z.infer<typeof importRecordSchema>;

const decisionKindSchema = z
  .enum([
    'similar_id',
    'repeated_id',
    'same_name',
    'omitted_email',
    'archived_account',
    'similar_account',
    'after_leaving',
    'other_due_date',
    'similar_title',
    'voided',
  ])
  .meta({ id: 'ImportDecisionKind' });
export type DecisionKind = z.infer<typeof decisionKindSchema>;

const decisionActionSchema = z.enum(['skip', 'merge', 'apply']).meta({
  id: 'ImportDecisionAction',
  description:
    '`skip` is the default. `apply` imports the record, or removes the omitted address. `merge` updates the similar account from the row',
});
export type DecisionAction = z.infer<typeof decisionActionSchema>;

const decisionSchema = z
  .object({
    key: z.string(),
    action: decisionActionSchema,
    record: importRecordSchema,
    similarRecord: z
      .object({
        name: z.string(),
        details: z.array(z.string()),
        dueDate: dateSchema.optional(),
        amount: amountSchema.optional(),
        voidReason: z.string().optional(),
      })
      .optional(),
    email: z.string().optional().meta({ description: 'A stored address that the row omits' }),
  })
  .meta({ id: 'ImportDecision' });
export type Decision = z.infer<typeof decisionSchema>;

const decisionGroupSchema = z
  .object({
    kind: decisionKindSchema,
    actions: z.array(decisionActionSchema).meta({ description: 'The possible actions' }),
    decisionCount: z.int(),
    commonAction: decisionActionSchema.optional(),
    decisions: z.array(decisionSchema).meta({ description: 'The first decisions, in row order' }),
  })
  .meta({ id: 'ImportDecisionGroup' });
export type DecisionGroup = z.infer<typeof decisionGroupSchema>;

export const decisionAnswerSchema = z
  .object({
    kind: decisionKindSchema,
    key: z.string().optional().meta({ description: 'Omit it to answer every decision of `kind`' }),
    action: decisionActionSchema,
  })
  .meta({ id: 'ImportDecisionAnswer' });
export type DecisionAnswer = z.infer<typeof decisionAnswerSchema>;

const importReportSchema = z
  .object({
    newCount: z.int(),
    updatedCount: z.int(),
    duplicateCount: z.int().meta({ description: 'Records that are skipped as duplicates' }),
    likelyDuplicateCount: z
      .int()
      .optional()
      .meta({ description: 'The part of `duplicateCount` that a decision can still import' }),
    invitationCount: z.int(),
    pastDueCount: z.int(),
    totalAmount: amountSchema.nullable().meta({ description: 'The sum of the new invoices' }),
    errorCount: z.int(),
    errors: z.array(rowErrorSchema).meta({ description: 'The first errors, in row order' }),
    records: z.array(importRecordSchema).meta({ description: 'The first new or updated records' }),
    duplicates: z
      .array(importRecordSchema)
      .meta({ description: 'The first skipped records, with likely duplicates last' }),
    changedAmountRowNumbers: z
      .array(z.int())
      .meta({ description: 'Skipped invoices whose amount differs from the issued one' }),
    renamedRowNumbers: z
      .array(z.int())
      .meta({ description: 'Accounts whose ID has another stored name' }),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;

const importPreviewSchema = z.object({
  questions: z.array(formatQuestionSchema),
  mapping: columnMappingSchema.optional(),
  decisionGroups: z.array(decisionGroupSchema).optional(),
  report: importReportSchema.optional(),
});
/** `report` is absent until the mapping is confirmed and every question has an answer. */
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const omissionsSchema = z
  .object({
    sheetNames: z.array(z.string()).meta({ description: 'Further sheets with the same columns' }),
    headers: z.array(z.string()).meta({ description: 'Columns that are not imported' }),
    rowNumbers: z.array(z.int()).meta({ description: 'Totals, repeated headers and example rows' }),
    filteredRowCount: z.int().optional().meta({ description: 'Rows that a row filter excludes' }),
  })
  .meta({ id: 'ImportOmissions' });
export type Omissions = z.infer<typeof omissionsSchema>;

export const importSchema = z
  .object({
    id: idSchema,
    ...importTargetSchema.shape,
    status: z.enum(['draft', 'running', 'completed', 'failed']),
    fileName: z.string(),
    progressPercent: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Import' });
export type Import = z.infer<typeof importSchema>;

export const importDetailSchema = z
  .object({ ...importSchema.shape, ...importPreviewSchema.shape, omissions: omissionsSchema })
  .meta({ id: 'ImportDetail' });
export type ImportDetail = z.infer<typeof importDetailSchema>;

export const listImportsQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...importTargetSchema.shape,
});
export type ListImportsQuery = z.infer<typeof listImportsQuerySchema>;

export const importCursorSchema = z.object({ createdAt: timestampSchema, id: idSchema });
export type ImportCursor = z.infer<typeof importCursorSchema>;
