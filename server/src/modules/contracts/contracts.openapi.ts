import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import {
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createContractBodySchema,
  contractSchema,
  listContractsQuerySchema,
  updateContractBodySchema,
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
    description:
      'A repeated clientId updates its contract while that has version 1. Returns 422 with contract_number_taken, contract_end_before_start or property_unknown',
    method: 'post',
    path: '/contracts',
    request: { body: describeJsonBody(createContractBodySchema) },
    responses: { 201: describeCreationResponse('The contract', contractSchema) },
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
    description: 'Without pdfUrl, the contract keeps its PDF',
    method: 'put',
    path: '/contracts/{id}',
    request: { params: idParamsSchema, body: describeJsonBody(updateContractBodySchema) },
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
    description: 'Ends the contract today. Returns 409 contract_ended when it has already ended',
    method: 'post',
    path: '/contracts/{id}/end',
    request: { params: idParamsSchema },
    responses: { 200: contractResponse },
  },
  {
    operationId: 'reopenContract',
    description: 'Undoes an early end. Returns 409 contract_expired when endDate has passed',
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
