import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import * as z from 'zod';
import { describeJsonBody, describeJsonResponse } from '../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import {
  markReadBodySchema,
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
    operationId: 'markNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    request: { body: describeJsonBody(markReadBodySchema) },
    responses: { 204: { description: "The caller's notifications are read" } },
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
