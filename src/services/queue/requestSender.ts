import type { QueueItem, QueueSender } from '../../types/queue';
import type { RequestDetail } from '../../types/requests';
import { getSendDeadline } from '../../utils/requests/requestRules';
import { createRequest, getRequest, listRequests } from '../api/requestService';
import { QueueItemError } from './failures';

function isExpiredTaxiOrder(item: QueueItem<'request'>): boolean {
  const deadline = getSendDeadline(item);
  return deadline !== null && Date.now() > deadline.getTime();
}

/** The server has the order if an earlier attempt was committed and only its response was lost. */
async function resolveExpiredTaxiOrder(clientId: string): Promise<RequestDetail> {
  const { items } = await listRequests({ type: 'taxi' });
  const order = items.find(request => request.clientId === clientId);
  if (!order) {
    const detail = `Taxi order ${clientId} was not sent before its deadline`;
    throw new QueueItemError('taxi_order_expired', detail);
  }
  return getRequest(order.id);
}

export const requestSender: QueueSender<'request'> = {
  topics: ['requests'],
  sendItem(item, photoUrls) {
    const { clientId, payload } = item;
    return isExpiredTaxiOrder(item)
      ? resolveExpiredTaxiOrder(clientId)
      : createRequest({ ...payload, clientId, photos: photoUrls });
  },
};
