import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createListingBodySchema,
  listingContactSchema,
  listingFieldsSchema,
  listingSchema,
  listingTotalsSchema,
  listListingsQuerySchema,
  listOwnListingsQuerySchema,
  updateListingBodySchema,
} from './listings.schemas.js';

const listingResponse = describeJsonResponse('The listing', listingSchema);
const listingPageSchema = createPageSchema(listingSchema);

export const listingOperations: RouteConfig[] = [
  {
    operationId: 'listListings',
    method: 'get',
    path: '/listings',
    request: { query: listListingsQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The active listings of active experts, newest first',
        listingPageSchema,
      ),
    },
  },
  {
    operationId: 'createListing',
    method: 'post',
    path: '/listings',
    request: { body: describeJsonBody(createListingBodySchema) },
    responses: { 201: describeCreationResponse('The listing', listingSchema) },
  },
  {
    operationId: 'listListingFields',
    method: 'get',
    path: '/listings/fields',
    responses: {
      200: describeJsonResponse('The fields in the public list, by name', listingFieldsSchema),
    },
  },
  {
    operationId: 'listOwnListings',
    method: 'get',
    path: '/listings/own',
    request: { query: listOwnListingsQuerySchema },
    responses: {
      200: describeJsonResponse("The caller's listings, newest first", listingPageSchema),
    },
  },
  {
    operationId: 'getListingTotals',
    method: 'get',
    path: '/listings/own/totals',
    responses: {
      200: describeJsonResponse("The totals of the caller's listings", listingTotalsSchema),
    },
  },
  {
    operationId: 'getListing',
    method: 'get',
    path: '/listings/{id}',
    request: { params: idParamsSchema },
    responses: { 200: listingResponse },
  },
  {
    operationId: 'updateListing',
    method: 'put',
    path: '/listings/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(updateListingBodySchema) },
    responses: { 200: listingResponse },
  },
  {
    operationId: 'archiveListing',
    method: 'post',
    path: '/listings/{id}/archive',
    request: { params: idParamsSchema },
    responses: { 200: listingResponse },
  },
  {
    operationId: 'restoreListing',
    method: 'post',
    path: '/listings/{id}/restore',
    request: { params: idParamsSchema },
    responses: { 200: listingResponse },
  },
  {
    operationId: 'contactExpert',
    method: 'post',
    path: '/listings/{id}/contact',
    request: { params: idParamsSchema },
    responses: {
      200: describeJsonResponse("The caller's one thread about the listing", listingContactSchema),
    },
  },
];
