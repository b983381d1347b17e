import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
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
    classNames: z
      .array(z.string())
      .meta({ description: 'Its classes at publication. Empty when it is for the whole section' }),
    isAuthor: z.boolean().meta({ description: 'The caller published it' }),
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

export const createNewsBodySchema = newsTextSchema
  .extend({
    clientId: clientIdSchema,
    section: newsSectionSchema,
    kind: newsKindSchema,
    classIds: z
      .array(idSchema)
      .min(1)
      .max(NEWS_LIMITS.announcementClassMaxCount)
      .overwrite(ids => [...new Set(ids)])
      .optional()
      .meta({
        description: 'Limits a school announcement to these classes. A mentor must give it',
      }),
  })
  .refine(
    ({ section, kind, classIds }) => !classIds || (section === 'school' && kind === 'announcement'),
    { path: ['classIds'], message: 'Expected section "school" and kind "announcement"' },
  );
export type CreateNewsBody = z.infer<typeof createNewsBodySchema>;

export const readershipSchema = z
  .object({
    recipientCount: z.int().meta({ description: 'Its current audience, without the author' }),
    readCount: z.int().meta({ description: 'The recipients who have opened it' }),
    unreachedStudentCount: z
      .int()
      .meta({ description: 'Students in its audience whose account has no active member' }),
    lastRemindedOn: dateSchema.nullable(),
  })
  .meta({ id: 'AnnouncementReadership' });
export type Readership = z.infer<typeof readershipSchema>;
