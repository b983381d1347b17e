import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type * as z from 'zod';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  addAttachmentBodySchema,
  addCommentBodySchema,
  assignRequestBodySchema,
  rejectRequestBodySchema,
} from './requestActions.schemas.js';
import { coordinatesSchema } from './requestFields.schemas.js';
import { requestDetailSchema, requestFileParamsSchema } from './requests.schemas.js';

function describeAction(operationId: string, segment: string, bodySchema?: z.ZodType): RouteConfig {
  return {
    operationId,
    method: 'post',
    path: `/requests/{id}/${segment}`,
    request: { params: idParamsSchema, body: bodySchema && describeJsonBody(bodySchema) },
    responses: { 200: describeJsonResponse('The request after the action', requestDetailSchema) },
  };
}

export const requestActionOperations: RouteConfig[] = [
  {
    ...describeAction('acceptRequest', 'accept'),
    description: 'Returns 409 with code pass_period_ended for a pass whose end has passed',
  },
  describeAction('startRequest', 'start'),
  describeAction('completeRequest', 'complete'),
  describeAction('cancelRequest', 'cancel'),
  describeAction('rejectRequest', 'reject', rejectRequestBodySchema),
  describeAction('assignRequest', 'assign', assignRequestBodySchema),
  {
    ...describeAction('addRequestComment', 'comments', addCommentBodySchema),
    responses: {
      200: describeCreationResponse('The request with the comment', requestDetailSchema),
    },
  },
  describeAction('addRequestAttachment', 'attachments', addAttachmentBodySchema),
  {
    operationId: 'removeRequestAttachment',
    description: 'Erases the file and its name, and notifies the author',
    method: 'delete',
    path: '/requests/{id}/attachments/{fileId}',
    request: { params: requestFileParamsSchema },
    responses: { 200: describeJsonResponse('The request without the file', requestDetailSchema) },
  },
  describeAction('revokePass', 'revoke-pass'),
  {
    operationId: 'updateAssigneePosition',
    method: 'put',
    path: '/requests/{id}/position',
    request: { params: idParamsSchema, body: describeJsonBody(coordinatesSchema) },
    responses: { 204: { description: 'The position has replaced the previous one' } },
  },
  {
    operationId: 'deleteAssigneePosition',
    method: 'delete',
    path: '/requests/{id}/position',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The request has no position' } },
  },
];
