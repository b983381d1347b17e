import type { QueryParams, RequestBody, Schemas } from './api';

export type Article = Schemas['Article'];
export type ArticleTopics = Schemas['ArticleTopics'];

export type ArticleFilter = QueryParams<'listArticles'>;
export type ArticleFields = RequestBody<'updateArticle'>;
export type ArticleDraft = RequestBody<'createArticle'>;
