import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type Contract = Schemas['Contract'];
export type ContractFields = EditableFields<'updateContract'>;
export type ContractFilter = QueryParams<'listContracts'>;
export type ContractStatus = Schemas['ContractStatus'];
export type NewContract = RequestBody<'createContract'>;

export type ContractAction = 'end' | 'reopen';
/** Divides the status "active" at the first day of the term. */
export type ContractPhase = ContractStatus | 'upcoming';
/** "ending" lists the active contracts that end soon. */
export type ContractTab = ContractStatus | 'ending';

export type Property = Schemas['Property'];
export type PropertyFields = EditableFields<'updateProperty'>;
export type PropertyFilter = QueryParams<'listProperties'>;
export type RentedProperty = NonNullable<Contract['property']>;

/** The contract form's values. An empty string stands for no value. */
export type ContractValues = Record<keyof ContractFields, string>;

export type Rent = Schemas['Rent'];
export type RentFields = EditableFields<'setRent'>;
export type ContractTerm = RequestBody<'previewContractTerm'>;
export type RentPeriod = Schemas['RentPeriod'];
export type RentStatus = Schemas['RentStatus'];

export type RentFormValues = Record<'amount' | 'dueDay' | 'firstMonth' | 'taxRate', string> & {
  changes: Rent['changes'];
};
