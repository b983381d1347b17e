import type { QueryParams, RequestBody, Schemas } from './api';

export type CodeDelivery = Schemas['CodeDelivery'];
export type DocumentFilter = QueryParams<'listDocuments'>;
export type DocumentRecipient = Schemas['DocumentRecipient'];
export type DocumentStatus = Schemas['DocumentStatus'];
export type NewDocument = RequestBody<'createDocument'>;
export type SignDocument = Schemas['SignDocument'];
export type SigningState = Schemas['SigningState'];
