import type { QueueSender } from '../../types/queue';
import { hasErrorCode } from '../../utils/apiError';
import { sendRequestCommand } from '../requests/requestActionService';
import { createRequest, getRequest, listRequests } from '../requests/requestService';
import { assertNotExpired } from './taxiExpiry';

export const requestSender: QueueSender<'request'> = {
  topics: ['requests'],

  async sendItem(item, photoUrls) {
    assertNotExpired(item);
    return createRequest({ ...item.payload, clientId: item.clientId, photos: photoUrls });
  },

  async findRecord(clientId) {
    const { items } = await listRequests({ clientId });
    // A server from before this filter ignores it, and returns other requests too.
    const request = items.find(item => item.clientId === clientId);
    return request && getRequest(request.id);
  },

  async cancelRecord({ id, status }) {
    try {
      await sendRequestCommand(id, { action: 'cancel' });
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'request_changed')) {
        throw error;
      }
      return status === 'cancelled' || status === 'rejected';
    }
  },
};
