import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createTextSchema,
  idSchema,
  sectionSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { uploadUrlSchema } from '../files/files.schemas.js';
import { CHAT_LIMITS } from './chats.limits.js';
import { cursorTimeSchema, threadKindSchema } from './threads.schemas.js';

const messageContentSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  senderName: z.string().nullable().meta({ description: 'Null for a guest' }),
  isOwn: z.boolean().meta({ description: 'Whether the caller sent the message' }),
  text: z.string().meta({ description: 'Empty for a photo without text, or a removed message' }),
  attachmentUrl: z.string().nullable().meta({ description: 'A photo, relative to the API' }),
  sentAt: timestampSchema,
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const messageSchema = z
  .object({
    ...messageContentSchema.shape,
    threadId: idSchema,
    sequenceNumber: z.int().meta({ description: 'Increases within the thread, and can have gaps' }),
    clientId: z.string(),
    readBy: z.array(idSchema).meta({ description: 'The readers, without the sender' }),
    isRemoved: z.boolean(),
    canRemove: z
      .boolean()
      .meta({ description: 'True for a manager, in a shared inbox or while a report is open' }),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageReplayKeySchema = z.object({
  clientId: clientIdSchema.meta({
    description: 'A repeated call with this value creates nothing, and returns the first message',
  }),
});

export const ownMessagesQuerySchema = z.object({ clientId: clientIdSchema });

export const sendMessageBodySchema = messageReplayKeySchema
  .extend({
    text: createTextSchema(CHAT_LIMITS.messageMaxLength, 0).default(''),
    attachmentUrl: uploadUrlSchema.optional(),
  })
  .refine(body => body.text !== '' || body.attachmentUrl !== undefined, {
    path: ['text'],
    message: 'Expected text or attachmentUrl',
    params: { code: 'required' },
  });

export type MessageDraft = { clientId: string; text: string; photoId?: string };

export const listMessagesQuerySchema = pageQuerySchema.extend({
  before: z.coerce.number().pipe(z.int32().min(1)).optional().meta({
    description: 'Lists the messages with a lower sequenceNumber. A cursor takes precedence',
  }),
});
export type ListMessagesQuery = z.infer<typeof listMessagesQuerySchema>;

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema),
    nextCursor: z.string().nullable(),
    firstUnreadSequenceNumber: z
      .int()
      .nullable()
      .meta({ description: "Of the caller's oldest unread message, on any page" }),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageCursorSchema = z.object({ sequenceNumber: z.int32() });

export const markThreadReadBodySchema = z.object({
  messageId: idSchema
    .optional()
    .meta({ description: 'The newest message that the caller has seen. The default is the last' }),
});

export const threadPhotoParamsSchema = z.object({ id: idSchema, fileId: idSchema });

export const reportedMessageSchema = z
  .object({
    ...messageContentSchema.shape,
    threadKind: threadKindSchema,
    threadTitle: z.string().nullable(),
    reportedAt: timestampSchema,
    reportCount: z.int(),
  })
  .meta({ id: 'ReportedMessage' });
export type ReportedMessage = z.infer<typeof reportedMessageSchema>;

export const reportedMessagesQuerySchema = pageQuerySchema.extend({ section: sectionSchema });
export type ReportedMessagesQuery = z.infer<typeof reportedMessagesQuerySchema>;

export const reportCursorSchema = z.object({ reportedAt: cursorTimeSchema, id: idSchema });
export type ReportCursor = z.infer<typeof reportCursorSchema>;
