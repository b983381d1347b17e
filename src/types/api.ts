import type { components, operations } from './api.generated';

export type Schemas = components['schemas'];

export type QueryParams<Name extends keyof operations> = NonNullable<
  operations[Name]['parameters']['query']
>;

export type RequestBody<Name extends keyof operations> =
  NonNullable<operations[Name]['requestBody']> extends {
    content: { 'application/json': infer Body };
  }
    ? Body
    : never;

/** Every list has the same envelope as the invoice list. */
export type Page<Item> = Omit<
  operations['listInvoices']['responses'][200]['content']['application/json'],
  'items'
> & { items: Item[] };

/** The result of a create with a client id. */
export type Creation<Item> = {
  record: Item;
  /** True when an earlier attempt created `record`, and this attempt's values were not applied. */
  isReplay: boolean;
};

/** The body of a PUT, without the `version` that `useRecordEditor` adds. */
export type EditableFields<Name extends keyof operations> = Omit<RequestBody<Name>, 'version'>;
export type Versioned<Fields> = Fields & { version: number };

export type DeviceSession = Schemas['DeviceSession'];
export type FieldError = Schemas['FieldError'];
export type Home = Schemas['Home'];
export type Membership = Schemas['Membership'];
export type Problem = Schemas['Problem'];
export type Section = Schemas['Section'];
export type ServerConfig = Schemas['Config'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];

export type ApiProblem = Partial<Problem> &
  Pick<Problem, 'code' | 'detail'> & {
    /** True for a write that got no response, so the server may have saved it. */
    isOutcomeUnknown?: boolean;
  };
