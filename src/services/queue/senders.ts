import type { QueueSenders } from '../../types/queue';
import { messageSender } from './messageSender';
import { requestSender } from './requestSender';

export const QUEUE_SENDERS: QueueSenders = {
  message: messageSender,
  request: requestSender,
};
