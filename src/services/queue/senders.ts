import type { QueueSenders } from '../../types/queue';
import { apiClient } from '../apiClient';

/** For each kind of item: the JSON that is stored, and the record that the server returns. */
export type QueueKinds = {
  request: { payload: object; record: { id: string } };
};

export const QUEUE_SENDERS: QueueSenders = {
  request: {
    topics: ['requests'],
    async sendItem({ clientId, payload }, photos) {
      const { data } = await apiClient.post('/requests', { ...payload, clientId, photos });
      return data;
    },
  },
};
