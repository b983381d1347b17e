import type { Creation, Page, QueryParams, RequestBody, Versioned } from '../../types/api';
import type { ExportFormat } from '../../types/monthEnd';
import type {
  Offer,
  OfferCancellation,
  OfferFields,
  OfferResponse,
  OfferStudent,
  OfferStudentFilter,
  SentOfferReminders,
} from '../../types/offers';
import { apiClient, postCreation } from '../apiClient';

/** `offerId` can come from a deep link. */
function getOfferPath(offerId: string): string {
  return `/offers/${encodeURIComponent(offerId)}`;
}

export async function listOffers(params: QueryParams<'listOffers'>): Promise<Page<Offer>> {
  const { data } = await apiClient.get<Page<Offer>>('/offers', { params });
  return data;
}

export async function getOffer(offerId: string): Promise<Offer> {
  const { data } = await apiClient.get<Offer>(getOfferPath(offerId));
  return data;
}

export async function listOfferStudents(
  offerId: string,
  params: OfferStudentFilter,
): Promise<Page<OfferStudent>> {
  const { data } = await apiClient.get<Page<OfferStudent>>(`${getOfferPath(offerId)}/students`, {
    params,
  });
  return data;
}

export function getOfferExportPath(offerId: string, format: ExportFormat): string {
  return `${getOfferPath(offerId)}/export?format=${format}`;
}

export function createOffer(body: RequestBody<'createOffer'>): Promise<Creation<Offer>> {
  return postCreation('/offers', body);
}

export async function updateOffer(offerId: string, body: Versioned<OfferFields>): Promise<Offer> {
  const { data } = await apiClient.put<Offer>(getOfferPath(offerId), body);
  return data;
}

export async function respondToOffer(
  offerId: string,
  { action, ...body }: OfferResponse,
): Promise<Offer> {
  const { data } = await apiClient.post<Offer>(`${getOfferPath(offerId)}/${action}`, body);
  return data;
}

export async function sendOfferReminders(offerId: string): Promise<SentOfferReminders> {
  const { data } = await apiClient.post<SentOfferReminders>(`${getOfferPath(offerId)}/remind`);
  return data;
}

export async function cancelOffer(offerId: string, body: OfferCancellation): Promise<Offer> {
  const { data } = await apiClient.post<Offer>(`${getOfferPath(offerId)}/cancel`, body);
  return data;
}
