import type { QueueItem, QueueSender } from '../../types/queue';
import type { RequestDetail } from '../../types/requests';
import { createRequest, getRequest, listRequests } from '../api/requestService';
import { QueueItemError } from './failures';

const IMMEDIATE_TAXI_MAX_AGE_MS = 10 * 60 * 1000;

function isExpiredTaxiOrder({ payload, createdAt }: QueueItem<'request'>): boolean {
  const isImmediateOrder = payload.type === 'taxi' && !payload.fields.pickupTime;
  return isImmediateOrder && Date.now() - Date.parse(createdAt) > IMMEDIATE_TAXI_MAX_AGE_MS;
}

/** The server has the order if an earlier attempt was committed and only its response was lost. */
async function resolveExpiredTaxiOrder(clientId: string): Promise<RequestDetail> {
  const { items } = await listRequests({ type: 'taxi' });
  const order = items.find(request => request.clientId === clientId);
  if (!order) {
    const detail = `Taxi order ${clientId} is older than ${IMMEDIATE_TAXI_MAX_AGE_MS} ms`;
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
