import * as z from 'zod';
import { CELL_EXCERPT_LENGTH, ROW_FILTER_MAX_VALUE_COUNT } from '../imports.limits.js';

const columnLetterSchema = z
  .string()
  .regex(/^[A-Z]{1,3}$/)
  .meta({ example: 'C' });

const columnQuestionSchema = z
  .object({
    kind: z.enum([
      'missing_column',
      'competing_columns',
      'weak_match',
      'repeated_total',
      'unread_amount',
      'unread_email',
      'row_filter',
    ]),
    field: z.string().optional(),
    columnLetters: z.array(z.string()),
    values: z.array(z.string()).optional().meta({
      description: "With row_filter: the column's distinct values, unless there are too many",
    }),
  })
  .meta({ id: 'ColumnQuestion' });
export type ColumnQuestion = z.infer<typeof columnQuestionSchema>;
export type ColumnQuestionKind = ColumnQuestion['kind'];

const assignmentSchema = z.object({ field: z.string(), columnLetter: columnLetterSchema });

const rowFilterSchema = z.object({
  columnLetter: columnLetterSchema,
  excludedValues: z.array(z.string().max(CELL_EXCERPT_LENGTH)).max(ROW_FILTER_MAX_VALUE_COUNT),
});

export const columnChoiceSchema = z
  .object({
    assignments: z.array(assignmentSchema).meta({ description: 'Other columns are not read' }),
    rowFilters: z
      .array(rowFilterSchema)
      .meta({ description: 'A row with an excluded value is not imported' }),
  })
  .meta({ id: 'ColumnChoice' });
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

/** A manager's choice, with the questions that they were shown when they made it. */
export type ConfirmedColumnChoice = ColumnChoice & { questions: ColumnQuestion[] };

export const columnMappingSchema = z
  .object({
    isConfirmed: z.boolean().meta({ description: 'False until the manager answers `questions`' }),
    columns: z.array(
      z.object({ letter: z.string(), header: z.string(), samples: z.array(z.string()) }),
    ),
    fields: z.array(z.object({ name: z.string(), isRepeatable: z.boolean() })),
    requiredFields: z
      .array(z.array(z.string()))
      .meta({ description: 'One field of each list needs a column' }),
    questions: z.array(columnQuestionSchema),
    choice: columnChoiceSchema,
  })
  .meta({ id: 'ColumnMapping', description: '`choice` is a suggestion until `isConfirmed`' });
export type ColumnMapping = z.infer<typeof columnMappingSchema>;
