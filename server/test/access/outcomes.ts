/** A 2xx response. When it is a list or a total, it includes the scenario's record. */
export const ALLOWED = 'allowed';
/** A 200 response whose list or total leaves out the scenario's record. */
export const FILTERED = 'filtered';

/** The outcomes of an operation that anyone can call. */
export const PUBLIC = {
  noToken: ALLOWED,
  guest: ALLOWED,
  otherFamily: ALLOWED,
  otherSectionStaff: ALLOWED,
  revoked: ALLOWED,
};

/** The outcomes of an operation that needs a user, but no membership. */
export const ANY_USER = { ...PUBLIC, noToken: 401, guest: 403 };

/** The outcomes of an operation that gives `outcome` to every user outside its scope. */
export function createOutsiderOutcomes(outcome, overrides = {}) {
  return {
    ...ANY_USER,
    otherFamily: outcome,
    otherSectionStaff: outcome,
    revoked: outcome,
    ...overrides,
  };
}

export function containsRecordId(response, { record }) {
  return response.text.includes(record.id);
}

/** Returns ALLOWED, FILTERED or the status of an error response. */
export function getOutcome(rule, scenario, response) {
  if (!response.ok) {
    return response.status;
  }
  const containsRecord = rule.containsRecord ?? (response.body.items && containsRecordId);
  return !containsRecord || containsRecord(response, scenario) ? ALLOWED : FILTERED;
}
