import type { QueryParams, RequestBody, Schemas } from './api';

export type BankStatement = Schemas['BankStatement'];
export type BankStatementSummary = Schemas['BankStatementSummary'];
export type BankStatementTable = Schemas['BankStatementTable'];
export type BankTransfer = Schemas['BankTransfer'];
export type BankTransferStatus = Schemas['BankTransferStatus'];
export type TextEncoding = Schemas['TextEncoding'];

export type BankStatementFilter = QueryParams<'listBankStatements'>;
export type BankTransferFilter = QueryParams<'listBankTransfers'>;
export type StatementUploadParams = QueryParams<'createBankStatement'>;
export type TransferAssignment = RequestBody<'recordBankTransfer'>;
