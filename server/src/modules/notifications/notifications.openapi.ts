import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  notificationSchema,
  preferenceParamsSchema,
  preferenceSchema,
  updatePreferenceBodySchema,
} from './notifications.schemas.js';
import { pollQuerySchema, pollResultSchema } from './push.schemas.js';

export const notificationOperations: RouteConfig[] = [
  {
    operationId: 'pollPushMessage',
    method: 'get',
    path: '/push',
    request: { query: pollQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The next cursor, with a message if anything changed for the caller',
        pollResultSchema,
      ),
    },
  },
  {
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    request: { query: pageQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The caller's notifications, newest first",
        createPageSchema(notificationSchema),
      ),
    },
  },
  {
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    responses: { 204: { description: 'The caller has no unread notification' } },
  },
  {
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/{id}/read',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The notification is read' } },
  },
  {
    operationId: 'listNotificationPreferences',
    method: 'get',
    path: '/notification-preferences',
    responses: {
      200: describeJsonResponse(
        "The caller's toggles for each category",
        z.array(preferenceSchema),
      ),
    },
  },
  {
    operationId: 'updateNotificationPreference',
    method: 'patch',
    path: '/notification-preferences/{category}',
    request: { params: preferenceParamsSchema, body: describeJsonBody(updatePreferenceBodySchema) },
    responses: { 200: describeJsonResponse('The updated toggles', preferenceSchema) },
  },
];
