import type { Message } from '../../types/chats';
import type { QueueSenders } from '../../types/queue';
import type { RequestDraft } from '../../types/requestForms';
import type { RequestDetail } from '../../types/requests';
import type { MessagePayload } from '../../types/threads';
import { messageSender } from './messageSender';
import { requestSender } from './requestSender';

/** For each kind of item: the JSON that is stored, and the record that the server returns. */
export type QueueKinds = {
  message: { payload: MessagePayload; record: Message };
  request: { payload: RequestDraft; record: RequestDetail };
};

export const QUEUE_SENDERS: QueueSenders = {
  message: messageSender,
  request: requestSender,
};
