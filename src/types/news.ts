import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type NewsItem = Schemas['NewsItem'];
export type NewsKind = Schemas['NewsKind'];
export type NewsSection = Schemas['NewsSection'];

export type NewsFilter = QueryParams<'listNews'>;
export type NewsText = EditableFields<'updateNewsItem'>;
export type NewsDraft = RequestBody<'publishNewsItem'>;
