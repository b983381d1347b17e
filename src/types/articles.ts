import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type Article = Schemas['Article'];
export type ArticleTopics = Schemas['ArticleTopics'];

export type ArticleFilter = QueryParams<'listArticles'>;
export type ArticleFields = EditableFields<'updateArticle'>;
export type ArticleDraft = RequestBody<'createArticle'>;
