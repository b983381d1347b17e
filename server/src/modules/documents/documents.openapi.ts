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
  codeDeliverySchema,
  createDocumentBodySchema,
  declineDocumentBodySchema,
  listDocumentsQuerySchema,
  listRecipientsQuerySchema,
  recipientSchema,
  requestCodeQuerySchema,
  SIGNATURE_MEDIA_TYPE,
  signDocumentBodySchema,
  signDocumentSchema,
  signingStateSchema,
} from './documents.schemas.js';

const documentResponse = describeJsonResponse('The document', signDocumentSchema);

export const documentOperations: RouteConfig[] = [
  {
    operationId: 'listDocuments',
    method: 'get',
    path: '/documents',
    request: { query: listDocumentsQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The awaiting documents and then the others, each newest first',
        createPageSchema(signDocumentSchema),
      ),
    },
  },
  {
    operationId: 'createDocument',
    method: 'post',
    path: '/documents',
    request: { body: describeJsonBody(createDocumentBodySchema) },
    responses: { 201: describeCreationResponse('The document', signDocumentSchema) },
  },
  {
    operationId: 'listDocumentRecipients',
    method: 'get',
    path: '/documents/recipients',
    request: { query: listRecipientsQuerySchema },
    responses: {
      200: describeJsonResponse('The active experts, by name', createPageSchema(recipientSchema)),
    },
  },
  {
    operationId: 'getSigningState',
    method: 'get',
    path: '/documents/signing-state',
    responses: { 200: describeJsonResponse('Whether the caller can sign now', signingStateSchema) },
  },
  {
    operationId: 'getDocument',
    method: 'get',
    path: '/documents/{id}',
    request: { params: idParamsSchema },
    responses: { 200: documentResponse },
  },
  {
    operationId: 'downloadDocumentPdf',
    method: 'get',
    path: '/documents/{id}/pdf',
    request: { params: idParamsSchema },
    responses: { 200: describeFileResponse('The PDF as it was uploaded', 'application/pdf') },
  },
  {
    operationId: 'downloadDocumentSignature',
    method: 'get',
    path: '/documents/{id}/signature',
    request: { params: idParamsSchema },
    responses: {
      200: describeFileResponse('A detached CMS signature in DER', SIGNATURE_MEDIA_TYPE),
    },
  },
  {
    operationId: 'requestSigningCode',
    description: 'Answers 423 with retryAfterSeconds while signing is locked',
    method: 'post',
    path: '/documents/{id}/sign/code',
    request: { params: idParamsSchema, query: requestCodeQuerySchema },
    responses: { 200: describeJsonResponse('Where the code was sent', codeDeliverySchema) },
  },
  {
    operationId: 'signDocument',
    description: 'Answers 423 with retryAfterSeconds from the third wrong code until the lock ends',
    method: 'post',
    path: '/documents/{id}/sign',
    request: { params: idParamsSchema, body: describeJsonBody(signDocumentBodySchema) },
    responses: { 200: documentResponse },
  },
  {
    operationId: 'declineDocument',
    method: 'post',
    path: '/documents/{id}/decline',
    request: { params: idParamsSchema, body: describeJsonBody(declineDocumentBodySchema) },
    responses: { 200: documentResponse },
  },
  {
    operationId: 'withdrawDocument',
    method: 'post',
    path: '/documents/{id}/withdraw',
    request: { params: idParamsSchema },
    responses: { 200: documentResponse },
  },
];
