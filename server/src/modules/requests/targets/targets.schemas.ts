import * as z from 'zod';
import { DAY_MS, MINUTE_MS } from '../../../common/dates.js';
import { sectionSchema } from '../../../common/schemas.js';
import { monthSchema } from '../../billing/reports/reports.schemas.js';
import { requestTypeSchema } from '../creation/requestCatalog.js';
import { TARGET_MAX_DAYS } from '../requests.limits.js';

export const DAY_MINUTES = DAY_MS / MINUTE_MS;

const targetSchema = z
  .object({
    type: requestTypeSchema
      .exclude(['cleaning'])
      .meta({ description: 'A cleaning has no target, because it always has its own date' }),
    minutes: z
      .int()
      .min(1)
      .max(TARGET_MAX_DAYS * DAY_MINUTES)
      .meta({ description: 'Elapsed time from the submission' }),
  })
  .meta({ id: 'RequestTarget' });
export type Target = z.infer<typeof targetSchema>;

export const targetListSchema = z.object({ targets: z.array(targetSchema) });

export const targetsQuerySchema = z.object({ section: sectionSchema });

export const setTargetBodySchema = z.object({ section: sectionSchema, ...targetSchema.shape });
export type SectionTarget = z.infer<typeof setTargetBodySchema>;

export const statisticsQuerySchema = z.object({ section: sectionSchema, month: monthSchema });
export type StatisticsQuery = z.infer<typeof statisticsQuerySchema>;

const countsShape = {
  receivedCount: z.int().meta({ description: 'Requests with createdAt in the month' }),
  fulfilledCount: z.int().meta({ description: 'Requests with fulfilledAt in the month' }),
  onTimeCount: z.int().meta({ description: 'Those of fulfilledCount that met their dueAt' }),
};

const typeStatisticsSchema = z.object({ type: requestTypeSchema, ...countsShape });
export type TypeStatistics = z.infer<typeof typeStatisticsSchema>;

export const statisticsSchema = z
  .object({
    ...countsShape,
    types: z.array(typeStatisticsSchema).meta({ description: 'Omits a type without requests' }),
  })
  .meta({ id: 'RequestStatistics' });
export type Statistics = z.infer<typeof statisticsSchema>;
