import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  createInvitationBodySchema,
  invitationOptionsSchema,
  invitationSchema,
  listInvitationsQuerySchema,
  sendInvitationBodySchema,
} from './invitations.schemas.js';
import { sectionQuerySchema } from './memberships.schemas.js';

export const invitationOperations: RouteConfig[] = [
  {
    operationId: 'listInvitations',
    method: 'get',
    path: '/invitations',
    request: { query: listInvitationsQuerySchema },
    responses: {
      200: describeJsonResponse(
        'Open invitations to the roles that the caller can grant, newest first',
        createPageSchema(invitationSchema),
      ),
    },
  },
  {
    operationId: 'createInvitation',
    method: 'post',
    path: '/invitations',
    request: { body: describeJsonBody(createInvitationBodySchema) },
    responses: { 201: describeCreationResponse('The invitation', invitationSchema) },
  },
  {
    operationId: 'getInvitationOptions',
    method: 'get',
    path: '/invitations/options',
    request: { query: sectionQuerySchema },
    responses: {
      200: describeJsonResponse('The roles that the caller can invite', invitationOptionsSchema),
    },
  },
  {
    operationId: 'getInvitation',
    method: 'get',
    path: '/invitations/{id}',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse('The invitation', invitationSchema) },
  },
  {
    operationId: 'sendInvitation',
    method: 'post',
    path: '/invitations/{id}/send',
    request: { params: idParamsSchema, body: describeJsonBody(sendInvitationBodySchema) },
    responses: { 204: { description: 'The email is queued' } },
  },
  {
    operationId: 'withdrawInvitation',
    method: 'post',
    path: '/invitations/{id}/withdraw',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The code no longer works' } },
  },
];
