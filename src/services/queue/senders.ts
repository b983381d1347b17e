import type { QueueSenders } from '../../types/queue';
import type { RequestDraft } from '../../types/requestForms';
import type { RequestDetail } from '../../types/requests';
import { requestSender } from './requestSender';

/** For each kind of item: the JSON that is stored, and the record that the server returns. */
export type QueueKinds = {
  request: { payload: RequestDraft; record: RequestDetail };
};

export const QUEUE_SENDERS: QueueSenders = {
  request: requestSender,
};
