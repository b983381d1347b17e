import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import { createTextSchema } from '../../common/schemas.js';
import { LISTING_LIMITS } from './listings.limits.js';
import { listingSchema } from './listings.schemas.js';

const reportReasonSchema = z
  .enum(['misleading', 'offensive', 'spam', 'other'])
  .meta({ id: 'ListingReportReason' });
export type ReportReason = z.infer<typeof reportReasonSchema>;

const reviewStatusSchema = z.enum(['open', 'taken_down']).meta({ id: 'ListingReviewStatus' });
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

export const reportedListingSchema = z
  .object({
    ...listingSchema.shape,
    reportReasons: z
      .array(reportReasonSchema)
      .meta({ description: 'Of the open reports, each once' }),
    reportCount: z.int().meta({ description: 'The number of open reports' }),
  })
  .meta({ id: 'ReportedListing' });
export type ReportedListing = z.infer<typeof reportedListingSchema>;

export const reportedListingsQuerySchema = pageQuerySchema.extend({
  status: reviewStatusSchema.default('open'),
});
export type ReportedListingsQuery = z.infer<typeof reportedListingsQuerySchema>;

export const reportListingBodySchema = z.object({ reason: reportReasonSchema.default('other') });

export const takeDownListingBodySchema = z.object({
  reason: createTextSchema(LISTING_LIMITS.listingTakedownReasonMaxLength)
    .optional()
    .meta({ description: 'Shown and emailed to the expert' }),
});
