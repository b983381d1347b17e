import type { QueueSender } from '../../types/queue';
import { findOwnMessage, openThread, sendMessage } from '../chats/messageService';

export const messageSender: QueueSender<'message'> = {
  topics: ['threads'],
  async sendItem({ clientId, payload: { address, text } }, [attachmentUrl]) {
    const threadId = 'threadId' in address ? address.threadId : (await openThread(address)).id;
    return sendMessage(threadId, { clientId, text, attachmentUrl });
  },
  findRecord: findOwnMessage,
};
