import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  amountSchema,
  billingSectionSchema,
  clientIdSchema,
  createLineSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { invoiceBatchSchema } from '../billing/batches/batches.schemas.js';
import { BILLING_LIMITS } from '../billing/billing.limits.js';
import { inputLinesSchema } from '../billing/issuing/issuing.schemas.js';
import { PREVIEW_MAX_INVOICE_COUNT, SCHEDULE_LIMITS } from './schedules.limits.js';

const recipientIdsSchema = z
  .array(idSchema)
  .max(SCHEDULE_LIMITS.scheduleRecipientMaxCount)
  .overwrite(ids => [...new Set(ids)])
  .default([]);

const scheduleFieldsSchema = z.object({
  title: createLineSchema(BILLING_LIMITS.invoiceTitleMaxLength).meta({
    description: "Each invoice's title adds its period",
  }),
  lines: inputLinesSchema,
  isTotalDivided: z.boolean().default(false).meta({
    description:
      'The lines are the total of all periods. The first planned period gets the odd cents',
  }),
  isDiscountable: z.boolean().default(false).meta({ description: 'Standing discounts apply' }),
  isSectionWide: z.boolean().default(false).meta({
    description:
      'Selects every account of the section. Otherwise classIds or billingAccountIds is required',
  }),
  classIds: recipientIdsSchema,
  billingAccountIds: recipientIdsSchema,
  dueDates: z
    .array(dateSchema)
    .min(1)
    .max(SCHEDULE_LIMITS.scheduleDueDateMaxCount)
    .refine(dates => new Set(dates).size === dates.length, {
      message: 'Expected each date once',
      params: { code: 'due_date_repeated' },
    }),
  leadDayCount: z
    .int()
    .min(0)
    .max(SCHEDULE_LIMITS.scheduleMaxLeadDayCount)
    .default(BILLING_LIMITS.defaultLeadDayCount)
    .meta({ description: 'Invoices are issued this many days before they are due' }),
});
export type ScheduleFields = z.infer<typeof scheduleFieldsSchema>;

export const createScheduleBodySchema = scheduleFieldsSchema.extend({
  clientId: clientIdSchema,
  section: billingSectionSchema,
});
export type CreateScheduleBody = z.infer<typeof createScheduleBodySchema>;

export const updateScheduleBodySchema = scheduleFieldsSchema.extend({
  version: expectedVersionSchema,
});
export type UpdateScheduleBody = z.infer<typeof updateScheduleBodySchema>;

export const previewSaveBodySchema = scheduleFieldsSchema.extend({
  section: billingSectionSchema,
  scheduleId: idSchema
    .optional()
    .meta({ description: 'The schedule that these values would update' }),
});
export type PreviewSaveBody = z.infer<typeof previewSaveBodySchema>;

const lineSchema = z
  .object({ title: z.string(), qty: z.int(), price: amountSchema, taxRate: z.string().optional() })
  .meta({ id: 'ScheduleLine' });

const recipientSchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: 'ScheduleRecipient' });

const periodSchema = z
  .object({
    id: idSchema.meta({ description: "Once issued, also the id of its invoices' batch" }),
    dueDate: dateSchema,
    issueDate: dateSchema.meta({ description: 'dueDate less the current leadDayCount' }),
    amount: amountSchema.meta({ description: 'One invoice before standing discounts' }),
    status: z.enum(['planned', 'issuing', 'failed', 'issued', 'skipped']).meta({
      description:
        'issuing: its issueDate has come. failed: so has a run, which is repeated. skipped: its dueDate passed during a pause, or it had no recipient',
    }),
  })
  .meta({ id: 'SchedulePeriod' });
export type SchedulePeriod = z.infer<typeof periodSchema>;

export const scheduleSchema = z
  .object({
    id: idSchema,
    section: billingSectionSchema,
    title: z.string(),
    lines: z.array(lineSchema),
    amount: amountSchema.meta({ description: 'The total of the lines' }),
    isTotalDivided: z.boolean(),
    isDiscountable: z.boolean(),
    isSectionWide: z.boolean(),
    classIds: z.array(idSchema),
    classes: z.array(recipientSchema),
    billingAccountIds: z.array(idSchema),
    billingAccounts: z.array(recipientSchema),
    dueDates: z.array(dateSchema),
    periods: z.array(periodSchema).meta({ description: 'Earliest first' }),
    leadDayCount: z.int(),
    status: z.enum(['active', 'paused', 'completed', 'ended']).meta({
      description: 'A completed schedule has no period left to issue. An edit can add some',
    }),
    createdAt: timestampSchema,
    version: versionSchema,
  })
  .meta({ id: 'BillingSchedule' });
export type BillingSchedule = z.infer<typeof scheduleSchema>;

export const scheduleDetailSchema = z
  .object({
    ...scheduleSchema.shape,
    batches: z.array(invoiceBatchSchema).meta({ description: 'One for each issued period' }),
  })
  .meta({ id: 'BillingScheduleDetail' });
export type BillingScheduleDetail = z.infer<typeof scheduleDetailSchema>;

export const listSchedulesQuerySchema = pageQuerySchema.extend({ section: billingSectionSchema });
export type ListSchedulesQuery = z.infer<typeof listSchedulesQuerySchema>;

export const scheduleCursorSchema = z.object({ createdAt: timestampSchema, id: idSchema });
export type ScheduleCursor = z.infer<typeof scheduleCursorSchema>;

export const previewPeriodQuerySchema = z.object({ dueDate: dateSchema });

export const periodPreviewSchema = z
  .object({
    invoiceCount: z.int(),
    totalAmount: amountSchema,
    discountedCount: z.int().meta({ description: 'Invoices with a standing discount' }),
    invoices: z
      .array(
        z.object({
          billingAccountId: idSchema,
          billingAccountName: z.string(),
          className: z.string().nullable(),
          title: z.string(),
          dueDate: dateSchema,
          lines: z.array(lineSchema),
          amount: amountSchema,
        }),
      )
      .meta({
        description: `The first ${PREVIEW_MAX_INVOICE_COUNT} by name, discounted ones first`,
      }),
  })
  .meta({ id: 'PeriodPreview' });
export type PeriodPreview = z.infer<typeof periodPreviewSchema>;
