import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { FILE_UPLOAD_BODY } from '../../middleware/fileUpload.js';
import { columnChoiceSchema } from './columns/columns.schemas.js';
import {
  decisionAnswerSchema,
  importDetailSchema,
  importFormatsSchema,
  importSchema,
  importTargetSchema,
  listImportsQuerySchema,
} from './imports.schemas.js';

export const importOperations: RouteConfig[] = [
  {
    operationId: 'listImports',
    method: 'get',
    path: '/imports',
    request: { query: listImportsQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The caller's committed imports, newest first",
        createPageSchema(importSchema),
      ),
    },
  },
  {
    operationId: 'createImport',
    method: 'post',
    path: '/imports',
    request: { query: importTargetSchema, body: FILE_UPLOAD_BODY },
    responses: {
      201: describeJsonResponse(
        'A draft with the preview of a CSV or XLSX file',
        importDetailSchema,
      ),
    },
  },
  {
    operationId: 'downloadImportTemplate',
    method: 'get',
    path: '/imports/template',
    request: { query: importTargetSchema },
    responses: { 200: describeFileResponse('The headers and example rows', 'text/csv') },
  },
  {
    operationId: 'getImport',
    method: 'get',
    path: '/imports/{id}',
    request: { params: idParamsSchema },
    responses: {
      200: describeJsonResponse('The preview, progress or result', importDetailSchema),
    },
  },
  {
    operationId: 'chooseImportColumns',
    method: 'post',
    path: '/imports/{id}/choose-columns',
    request: { params: idParamsSchema, body: describeJsonBody(columnChoiceSchema) },
    responses: {
      200: describeJsonResponse(
        "The draft, with its other answers reset. The choice also applies to the caller's later files with the same headers",
        importDetailSchema,
      ),
    },
  },
  {
    operationId: 'chooseImportFormats',
    method: 'post',
    path: '/imports/{id}/choose-formats',
    request: { params: idParamsSchema, body: describeJsonBody(importFormatsSchema) },
    responses: {
      200: describeJsonResponse(
        'The draft. It has a report once every question is answered',
        importDetailSchema,
      ),
    },
  },
  {
    operationId: 'answerImportDecision',
    method: 'post',
    path: '/imports/{id}/decide',
    request: { params: idParamsSchema, body: describeJsonBody(decisionAnswerSchema) },
    responses: {
      200: describeJsonResponse('The draft, with the answer in its report', importDetailSchema),
    },
  },
  {
    operationId: 'commitImport',
    method: 'post',
    path: '/imports/{id}/commit',
    request: { params: idParamsSchema },
    responses: {
      202: describeJsonResponse(
        'The import runs in the background. Repeating the call starts no second run',
        importDetailSchema,
      ),
    },
  },
];
