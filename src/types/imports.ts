import type { Schemas, Section } from './api';

export type Import = Schemas['Import'];
export type ImportDetail = Schemas['ImportDetail'];
export type ImportFormats = Schemas['ImportFormats'];
export type ImportOmissions = Schemas['ImportOmissions'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type ImportRecord = Schemas['ImportRecord'];
export type ImportReport = Schemas['ImportReport'];
export type ImportRowError = Schemas['ImportRowError'];

export type ImportTarget = { section: Section; kind: Schemas['ImportKind'] };
