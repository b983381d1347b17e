import type { ContractFields } from '../../types/contracts';

/** The contract form's values. An empty string stands for no value. */
export type ContractValues = Record<keyof ContractFields, string>;
