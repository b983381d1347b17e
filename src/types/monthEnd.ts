import type { QueryParams, Schemas } from './api';

export type Debtor = Schemas['Debtor'];
export type DebtAge = keyof Schemas['DebtsByAge'];
export type ExportFormat = NonNullable<QueryParams<'exportEntries'>['format']>;
export type MonthReport = Schemas['MonthReport'];
export type SectionMonth = QueryParams<'getMonthReport'>;
