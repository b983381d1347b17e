import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  sectionSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { NEWS_LIMITS } from './news.limits.js';

export const newsSectionSchema = sectionSchema.exclude(['expert']).meta({ id: 'NewsSection' });
export type NewsSection = z.infer<typeof newsSectionSchema>;

const newsKindSchema = z.enum(['news', 'announcement']).meta({ id: 'NewsKind' });

export const newsItemSchema = z
  .object({
    id: idSchema,
    section: newsSectionSchema,
    kind: newsKindSchema,
    title: z.string(),
    body: z.string(),
    publishedAt: timestampSchema,
    editedAt: timestampSchema.nullable(),
    version: versionSchema,
  })
  .meta({ id: 'NewsItem' });
export type NewsItem = z.infer<typeof newsItemSchema>;

export const listNewsQuerySchema = pageQuerySchema.extend({
  section: z
    .union([newsSectionSchema, z.array(newsSectionSchema)])
    .optional()
    .meta({ description: 'Can be repeated. The default is every section that the caller reads' }),
  kind: newsKindSchema.optional(),
});
export type ListNewsQuery = z.infer<typeof listNewsQuerySchema>;

export const newsCursorSchema = z.object({
  publishedAt: timestampSchema.transform(timestamp => new Date(timestamp)),
  id: idSchema,
});
export type NewsCursor = z.infer<typeof newsCursorSchema>;

const newsTextSchema = z.object({
  title: createLineSchema(NEWS_LIMITS.newsTitleMaxLength),
  body: createTextSchema(NEWS_LIMITS.newsBodyMaxLength),
});
export type NewsText = z.infer<typeof newsTextSchema>;

export const updateNewsBodySchema = newsTextSchema.extend({ version: expectedVersionSchema });
export type UpdateNewsBody = z.infer<typeof updateNewsBodySchema>;

export const createNewsBodySchema = newsTextSchema.extend({
  clientId: clientIdSchema,
  section: newsSectionSchema,
  kind: newsKindSchema,
});
export type CreateNewsBody = z.infer<typeof createNewsBodySchema>;
