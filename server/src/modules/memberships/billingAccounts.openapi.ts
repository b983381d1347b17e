import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  billingAccountSchema,
  createBillingAccountBodySchema,
  listBillingAccountsQuerySchema,
  updateBillingAccountBodySchema,
} from './billingAccounts.schemas.js';

const accountResponse = describeJsonResponse('The account', billingAccountSchema);

export const billingAccountOperations: RouteConfig[] = [
  {
    operationId: 'listBillingAccounts',
    method: 'get',
    path: '/billing-accounts',
    request: { query: listBillingAccountsQuerySchema },
    responses: {
      200: describeJsonResponse('Accounts by name', createPageSchema(billingAccountSchema)),
    },
  },
  {
    operationId: 'createBillingAccount',
    method: 'post',
    path: '/billing-accounts',
    description: 'Each contact email is sent an invitation.',
    request: { body: describeJsonBody(createBillingAccountBodySchema) },
    responses: { 201: describeCreationResponse('The account', billingAccountSchema) },
  },
  {
    operationId: 'getBillingAccount',
    method: 'get',
    path: '/billing-accounts/{id}',
    request: { params: idParamsSchema },
    responses: { 200: accountResponse },
  },
  {
    operationId: 'updateBillingAccount',
    method: 'put',
    path: '/billing-accounts/{id}',
    description: "An added contact is invited. A removed contact's open invitation is withdrawn.",
    request: { params: idParamsSchema, body: describeJsonBody(updateBillingAccountBodySchema) },
    responses: { 200: accountResponse },
  },
];
