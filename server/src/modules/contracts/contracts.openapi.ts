import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createContractBodySchema,
  contractFieldsSchema,
  contractSchema,
  listContractsQuerySchema,
} from './contracts.schemas.js';

const contractResponse = describeJsonResponse('The contract', contractSchema);

export const contractOperations: RouteConfig[] = [
  {
    operationId: 'listContracts',
    method: 'get',
    path: '/contracts',
    request: { query: listContractsQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The contracts, last to end first. With status "active", next to end first',
        createPageSchema(contractSchema),
      ),
    },
  },
  {
    operationId: 'createContract',
    method: 'post',
    path: '/contracts',
    request: { body: describeJsonBody(createContractBodySchema) },
    responses: { 201: contractResponse },
  },
  {
    operationId: 'getContract',
    method: 'get',
    path: '/contracts/{id}',
    request: { params: idParamsSchema },
    responses: { 200: contractResponse },
  },
  {
    operationId: 'updateContract',
    method: 'put',
    path: '/contracts/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(contractFieldsSchema) },
    responses: { 200: contractResponse },
  },
  {
    operationId: 'deleteContract',
    method: 'delete',
    path: '/contracts/{id}',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The contract and its PDF are deleted' } },
  },
  {
    operationId: 'endContract',
    method: 'post',
    path: '/contracts/{id}/end',
    request: { params: idParamsSchema },
    responses: { 200: contractResponse },
  },
  {
    operationId: 'reopenContract',
    method: 'post',
    path: '/contracts/{id}/reopen',
    request: { params: idParamsSchema },
    responses: { 200: contractResponse },
  },
  {
    operationId: 'downloadContractPdf',
    method: 'get',
    path: '/contracts/{id}/pdf',
    request: { params: idParamsSchema },
    responses: {
      200: describeFileResponse('The current PDF', 'application/pdf'),
      304: { description: 'The PDF still has the ETag in If-None-Match' },
    },
  },
];
