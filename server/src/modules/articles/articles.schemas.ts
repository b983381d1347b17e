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
import { ARTICLE_LIMITS } from './articles.limits.js';

const topicSchema = createLineSchema(ARTICLE_LIMITS.articleTopicMaxLength);
const titleSchema = createLineSchema(ARTICLE_LIMITS.articleTitleMaxLength);

export const articleSchema = z
  .object({
    id: idSchema,
    topic: z.string(),
    title: z.string(),
    body: z.string(),
    updatedAt: timestampSchema,
    version: versionSchema,
  })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

export const articleTopicsSchema = z
  .object({ topics: z.array(z.string()) })
  .meta({ id: 'ArticleTopics' });

export const listArticlesQuerySchema = pageQuerySchema.extend({
  topic: topicSchema.optional(),
  search: searchSchema.optional().meta({ description: 'Word prefixes, all of which must match' }),
});
export type ListArticlesQuery = z.infer<typeof listArticlesQuerySchema>;

export const articleCursorSchema = z.object({
  rank: z.int().min(0).max(1),
  topic: topicSchema,
  title: titleSchema,
  id: idSchema,
});
export type ArticleCursor = z.infer<typeof articleCursorSchema>;

const articleFieldsSchema = z.object({
  topic: topicSchema,
  title: titleSchema,
  body: createTextSchema(ARTICLE_LIMITS.articleBodyMaxLength),
});
export type ArticleFields = z.infer<typeof articleFieldsSchema>;

export const createArticleBodySchema = articleFieldsSchema.extend({ clientId: clientIdSchema });
export type CreateArticleBody = z.infer<typeof createArticleBodySchema>;

export const updateArticleBodySchema = articleFieldsSchema.extend({
  version: expectedVersionSchema,
});
export type UpdateArticleBody = z.infer<typeof updateArticleBodySchema>;
