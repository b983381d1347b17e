import type { QueryParams, RequestBody, Schemas } from './api';

export type Message = Schemas['Message'];
export type ReportedMessage = Schemas['ReportedMessage'];
export type Thread = Schemas['Thread'];
/** A person or a team that the user can write to. */
export type ThreadContact = Schemas['ThreadContact'];
export type ThreadKind = Schemas['ThreadKind'];
/** Identifies one of the user's threads before it has an id. */
export type ThreadTarget = Schemas['ThreadTarget'];
export type UnreadMessages = Schemas['UnreadMessages'];

export type InboxFilter = QueryParams<'listInbox'>;
export type SendMessageBody = RequestBody<'sendMessage'>;
