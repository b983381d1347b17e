import type { Schemas } from './api';

export type Issuer = Schemas['Issuer'];
export type IssuerFields = Omit<Issuer, 'version'>;
