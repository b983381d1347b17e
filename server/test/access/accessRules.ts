import { sendRequest } from './operations.js';
import { getOutcome } from './outcomes.js';
import { ACCOUNT_RULES } from './rules/account.js';
import { BANK_STATEMENT_RULES } from './rules/bankStatements.js';
import { BILLING_RULES } from './rules/billing.js';
import { BILLING_DOCUMENT_RULES } from './rules/billingDocuments.js';
import { CHAT_RULES } from './rules/chats.js';
import { CONTRACT_RULES } from './rules/contracts.js';
import { DOCUMENT_RULES } from './rules/documents.js';
import { IMPORT_RULES } from './rules/imports.js';
import { LEDGER_RULES } from './rules/ledger.js';
import { OFFER_RULES } from './rules/offers.js';
import { RECEIVABLE_RULES } from './rules/receivables.js';
import { LISTING_RULES } from './rules/listings.js';
import { MEMBERSHIP_RULES } from './rules/memberships.js';
import { UNJOINED_ACCOUNT_RULES } from './rules/unjoinedAccounts.js';
import { PUBLICATION_RULES } from './rules/publications.js';
import { REQUEST_RULES } from './rules/requests.js';
import { ROOM_RULES } from './rules/rooms.js';
import { SCHEDULE_RULES } from './rules/schedules.js';

/**
 * One rule for each operationId in openapi.json:
 * - `createScenario` creates the users of one section and the `record` that the operation concerns.
 * - `permitted` names the scenario's least privileged user who can call the operation.
 * - `createRequest` returns a valid request for a scenario and a caller. The default is empty.
 * - `expected` has the outcome for each other caller. `revoked` is the permitted user after the
 *   revocation of their membership.
 * - `containsRecord` returns whether a response includes the record. A list needs none.
 */
export const ACCESS_RULES = {
  ...ACCOUNT_RULES,
  ...BANK_STATEMENT_RULES,
  ...BILLING_RULES,
  ...BILLING_DOCUMENT_RULES,
  ...CHAT_RULES,
  ...CONTRACT_RULES,
  ...DOCUMENT_RULES,
  ...IMPORT_RULES,
  ...LEDGER_RULES,
  ...RECEIVABLE_RULES,
  ...LISTING_RULES,
  ...MEMBERSHIP_RULES,
  ...OFFER_RULES,
  ...UNJOINED_ACCOUNT_RULES,
  ...PUBLICATION_RULES,
  ...REQUEST_RULES,
  ...ROOM_RULES,
  ...SCHEDULE_RULES,
};

/** Without `caller`, returns the request of the permitted user. */
export async function createValidRequest(rule, scenario, caller?) {
  return rule.createRequest?.(scenario, caller ?? scenario[rule.permitted]) ?? {};
}

export async function fetchOutcome(operationId, scenario, caller) {
  const rule = ACCESS_RULES[operationId];
  const request = await createValidRequest(rule, scenario, caller);
  return getOutcome(rule, scenario, await sendRequest(operationId, caller, request));
}
