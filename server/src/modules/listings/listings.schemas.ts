import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  searchSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { cursorTimeSchema } from '../chats/threads.schemas.js';
import { LISTING_LIMITS } from './listings.limits.js';

const fieldSchema = createLineSchema(LISTING_LIMITS.listingFieldMaxLength);

const listingStatusSchema = z.enum(['active', 'archived']).meta({ id: 'ListingStatus' });

export const listingSchema = z
  .object({
    id: idSchema,
    expertId: idSchema,
    expertName: z.string().nullable(),
    title: z.string(),
    field: z.string().meta({ description: 'The field of expertise' }),
    description: z.string(),
    status: listingStatusSchema,
    takenDownAt: timestampSchema
      .nullable()
      .meta({ description: 'Set while a manager keeps the listing archived' }),
    takedownReason: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema.meta({ description: 'The time of the last edit' }),
    version: versionSchema,
  })
  .meta({ id: 'ExpertListing' });
export type Listing = z.infer<typeof listingSchema>;

export const listingFieldsSchema = z
  .object({ fields: z.array(z.string()) })
  .meta({ id: 'ListingFields' });

export const listingTotalsSchema = z
  .object({
    activeCount: z.int(),
    archivedCount: z.int(),
    threadCount: z.int().meta({ description: 'Threads about these listings that have a message' }),
  })
  .meta({ id: 'ListingTotals' });
export type ListingTotals = z.infer<typeof listingTotalsSchema>;

export const listingContactSchema = z.object({ threadId: idSchema }).meta({ id: 'ListingContact' });

export const listListingsQuerySchema = pageQuerySchema.extend({
  field: fieldSchema.optional(),
  search: searchSchema.optional().meta({
    description:
      "Word prefixes, each in the title, the field, the description or the expert's name",
  }),
});
export type ListListingsQuery = z.infer<typeof listListingsQuerySchema>;

export const listOwnListingsQuerySchema = pageQuerySchema.extend({
  status: listingStatusSchema.optional(),
});
export type ListOwnListingsQuery = z.infer<typeof listOwnListingsQuerySchema>;

export const listingCursorSchema = z.object({ createdAt: cursorTimeSchema, id: idSchema });
export type ListingCursor = z.infer<typeof listingCursorSchema>;

const listingContentSchema = z.object({
  title: createLineSchema(LISTING_LIMITS.listingTitleMaxLength).min(
    LISTING_LIMITS.listingTitleMinLength,
  ),
  field: fieldSchema,
  description: createTextSchema(LISTING_LIMITS.listingDescriptionMaxLength),
});
export type ListingContent = z.infer<typeof listingContentSchema>;

export const updateListingBodySchema = listingContentSchema.extend({
  version: expectedVersionSchema,
});
export type UpdateListingBody = z.infer<typeof updateListingBodySchema>;

export const createListingBodySchema = listingContentSchema.extend({ clientId: clientIdSchema });
export type CreateListingBody = z.infer<typeof createListingBodySchema>;
