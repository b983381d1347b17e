import type { Schemas } from './api';

export type ErrorReport = Schemas['ErrorReport'];
export type ErrorSource = ErrorReport['source'];
