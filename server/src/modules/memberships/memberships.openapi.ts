import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { membershipSchema } from '../users/users.schemas.js';
import {
  linkMembershipBodySchema,
  listMembersQuerySchema,
  memberSchema,
  memberTotalsSchema,
  reviewMembershipsBodySchema,
  sectionQuerySchema,
} from './memberships.schemas.js';

export const membershipOperations: RouteConfig[] = [
  {
    operationId: 'listMembers',
    method: 'get',
    path: '/memberships',
    description: "For staff. GET /me has the caller's own memberships.",
    request: { query: listMembersQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The section's memberships, newest first",
        createPageSchema(memberSchema),
      ),
    },
  },
  {
    operationId: 'getMemberTotals',
    method: 'get',
    path: '/memberships/totals',
    request: { query: sectionQuerySchema },
    responses: { 200: describeJsonResponse('Counts by status', memberTotalsSchema) },
  },
  {
    operationId: 'linkMembership',
    method: 'post',
    path: '/memberships/link',
    request: { body: describeJsonBody(linkMembershipBodySchema) },
    responses: {
      201: describeJsonResponse(
        'A pending membership; a repeated call returns the same one',
        membershipSchema,
      ),
    },
  },
  {
    operationId: 'approveMemberships',
    method: 'post',
    path: '/memberships/approve',
    request: { body: describeJsonBody(reviewMembershipsBodySchema) },
    responses: { 204: { description: 'All are active; after an error, none has changed' } },
  },
  {
    operationId: 'rejectMemberships',
    method: 'post',
    path: '/memberships/reject',
    request: { body: describeJsonBody(reviewMembershipsBodySchema) },
    responses: { 204: { description: 'All are rejected; after an error, none has changed' } },
  },
  {
    operationId: 'approveMembership',
    method: 'post',
    path: '/memberships/{id}/approve',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The membership is active' } },
  },
  {
    operationId: 'rejectMembership',
    method: 'post',
    path: '/memberships/{id}/reject',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The membership is revoked, with isRejected' } },
  },
];
