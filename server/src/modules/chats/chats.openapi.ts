import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { describeCreationResponse } from '../../common/creation.js';
import {
  describeFileResponse,
  describeJsonBody,
  describeJsonResponse,
} from '../../common/openapi.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { storedFileQuerySchema } from '../files/files.schemas.js';
import {
  markThreadReadBodySchema,
  messageSchema,
  ownMessagesQuerySchema,
  reportedMessageSchema,
  reportedMessagesQuerySchema,
  sendMessageBodySchema,
  threadPhotoParamsSchema,
} from './messages.schemas.js';
import {
  inboxQuerySchema,
  listThreadsQuerySchema,
  threadContactSchema,
  threadSchema,
  threadTargetSchema,
} from './threads.schemas.js';

const threadPageSchema = createPageSchema(threadSchema);

export const chatOperations: RouteConfig[] = [
  {
    operationId: 'listThreads',
    method: 'get',
    path: '/threads',
    request: { query: listThreadsQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The caller's class threads and other threads with a message, latest message first",
        threadPageSchema,
      ),
    },
  },
  {
    operationId: 'openThread',
    description: 'Idempotent. The thread is listed only after its first message',
    method: 'post',
    path: '/threads',
    request: { body: describeJsonBody(threadTargetSchema) },
    responses: { 200: describeJsonResponse("The caller's thread for the target", threadSchema) },
  },
  {
    operationId: 'listThreadContacts',
    method: 'get',
    path: '/threads/contacts',
    responses: {
      200: describeJsonResponse(
        'Every target that the caller can write to, in one page',
        createPageSchema(threadContactSchema),
      ),
    },
  },
  {
    operationId: 'listInbox',
    method: 'get',
    path: '/threads/inbox',
    request: { query: inboxQuerySchema },
    responses: {
      200: describeJsonResponse("The section's shared inbox, latest first", threadPageSchema),
    },
  },
  {
    operationId: 'getThread',
    method: 'get',
    path: '/threads/{id}',
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse('The thread', threadSchema) },
  },
  {
    operationId: 'listMessages',
    method: 'get',
    path: '/threads/{id}/messages',
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: {
      200: describeJsonResponse('The messages, newest first', createPageSchema(messageSchema)),
    },
  },
  {
    operationId: 'sendMessage',
    description: 'Answers 409 thread_closed when the thread has canSend false',
    method: 'post',
    path: '/threads/{id}/messages',
    request: { params: idParamsSchema, body: describeJsonBody(sendMessageBodySchema) },
    responses: {
      201: describeCreationResponse('The new message, or the original of a replay', messageSchema),
    },
  },
  {
    operationId: 'listOwnMessages',
    description: 'Tells whether a message arrived, without sending it again',
    method: 'get',
    path: '/messages',
    request: { query: ownMessagesQuerySchema },
    responses: {
      200: describeJsonResponse(
        "The caller's message with the client id, or no item",
        createPageSchema(messageSchema),
      ),
    },
  },
  {
    operationId: 'markThreadRead',
    method: 'post',
    path: '/threads/{id}/read',
    request: { params: idParamsSchema, body: describeJsonBody(markThreadReadBodySchema) },
    responses: { 204: { description: 'The message and all earlier ones are read' } },
  },
  {
    operationId: 'downloadThreadPhoto',
    method: 'get',
    path: '/threads/{id}/photos/{fileId}',
    request: { params: threadPhotoParamsSchema, query: storedFileQuerySchema },
    responses: { 200: describeFileResponse('The photo', 'image/jpeg') },
  },
  {
    operationId: 'listReportedMessages',
    method: 'get',
    path: '/messages/reported',
    request: { query: reportedMessagesQuerySchema },
    responses: {
      200: describeJsonResponse(
        'The messages that await a manager, oldest report first',
        createPageSchema(reportedMessageSchema),
      ),
    },
  },
  {
    operationId: 'reportMessage',
    description: "Idempotent. Answers 403 for the caller's own message",
    method: 'post',
    path: '/messages/{id}/report',
    request: { params: idParamsSchema },
    responses: { 204: { description: "The section's managers can see the message" } },
  },
  {
    operationId: 'removeMessage',
    method: 'post',
    path: '/messages/{id}/remove',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The text and the photo of the message are erased' } },
  },
  {
    operationId: 'dismissMessageReport',
    description: "Answers 403 for the caller's own message",
    method: 'post',
    path: '/messages/{id}/dismiss',
    request: { params: idParamsSchema },
    responses: { 204: { description: 'The report is closed, and the message stays' } },
  },
];
