import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type Offer = Schemas['Offer'];
export type OfferCancellation = RequestBody<'cancelOffer'>;
export type OfferFields = EditableFields<'updateOffer'>;
export type OfferStudent = Schemas['OfferStudent'];
export type OfferStudentFilter = QueryParams<'listOfferStudents'>;
export type OfferStudentStatus = Schemas['OfferStudentStatus'];
export type OfferTotals = Schemas['OfferTotals'];
export type OpenOffer = Schemas['OpenOffer'];
export type SentOfferReminders = Schemas['SentOfferReminders'];

/** `action` is the last segment of the request's path. */
export type OfferResponse = RequestBody<'acceptOffer'> & {
  action: 'accept' | 'decline' | 'withdraw' | 'remove-student';
};
