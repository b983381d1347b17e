import type { Schemas, Section } from './api';

export type Import = Schemas['Import'];
export type ImportChange = Schemas['ImportChange'];
export type ImportDecision = Schemas['ImportDecision'];
export type ImportDecisionAnswer = Schemas['ImportDecisionAnswer'];
export type ImportDecisionGroup = Schemas['ImportDecisionGroup'];
export type ImportDetail = Schemas['ImportDetail'];
export type ImportFormats = Schemas['ImportFormats'];
export type ImportOmissions = Schemas['ImportOmissions'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type ImportRecord = Schemas['ImportRecord'];
export type ImportReport = Schemas['ImportReport'];
export type ImportRowError = Schemas['ImportRowError'];

export type ImportTarget = { section: Section; kind: Schemas['ImportKind'] };
