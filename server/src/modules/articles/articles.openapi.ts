import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  articleSchema,
  articleTopicsSchema,
  createArticleBodySchema,
  listArticlesQuerySchema,
  updateArticleBodySchema,
} from './articles.schemas.js';

const articleResponse = describeJsonResponse('The article', articleSchema);

export const articleOperations: RouteConfig[] = [
  {
    operationId: 'listArticles',
    method: 'get',
    path: '/articles',
    security: [],
    request: { query: listArticlesQuerySchema },
    responses: {
      200: describeJsonResponse(
        'Articles by topic and title. A search lists title matches first',
        createPageSchema(articleSchema),
      ),
    },
  },
  {
    operationId: 'createArticle',
    method: 'post',
    path: '/articles',
    request: { body: describeJsonBody(createArticleBodySchema) },
    responses: { 201: describeCreationResponse('The article', articleSchema) },
  },
  {
    operationId: 'listArticleTopics',
    method: 'get',
    path: '/articles/topics',
    security: [],
    responses: { 200: describeJsonResponse('The topics in use, by name', articleTopicsSchema) },
  },
  {
    operationId: 'getArticle',
    method: 'get',
    path: '/articles/{id}',
    security: [],
    request: { params: idParamsSchema },
    responses: { 200: articleResponse },
  },
  {
    operationId: 'updateArticle',
    method: 'put',
    path: '/articles/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(updateArticleBodySchema) },
    responses: { 200: articleResponse },
  },
  {
    operationId: 'deleteArticle',
    method: 'delete',
    path: '/articles/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The article is deleted' } },
  },
];
