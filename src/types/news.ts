import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type NewsItem = Schemas['NewsItem'];
export type NewsKind = Schemas['NewsKind'];
export type NewsReadership = Schemas['AnnouncementReadership'];
export type NewsSection = Schemas['NewsSection'];

export type NewsFilter = QueryParams<'listNews'>;
export type NewsText = EditableFields<'updateNewsItem'>;
export type NewsDraft = RequestBody<'publishNewsItem'>;

/** What an author chooses in the form. */
export type PostType = NewsKind | 'classAnnouncement';
