import { OPERATIONS } from '../access/operations.js';
import { createFileReplacement, createReplacement } from './arbitraries.js';
import { encodeCursor, VALID_CURSORS } from './cursors.js';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The format of each optional query parameter that is not free text or an enum. */
const OPTIONAL_QUERY_VALUES = {
  billingAccountId: UNKNOWN_ID,
  classId: UNKNOWN_ID,
  propertyId: UNKNOWN_ID,
  from: '2027-01-08',
  to: '2027-01-31',
  month: '2027-01',
  limit: 20,
};

/** Returns one arbitrary for each nested field of `container`: a copy with that field replaced. */
function listFieldMutations(container) {
  if (typeof container !== 'object' || container === null) {
    return [];
  }
  const replaceField = (key, value) => Object.assign(structuredClone(container), { [key]: value });
  return Object.entries(container).flatMap(([key, field]) =>
    listValueMutations(field).map(mutation => mutation.map(value => replaceField(key, value))),
  );
}

function listValueMutations(value) {
  return [createReplacement(value), ...listFieldMutations(value)];
}

function listQueryMutations(operationId, query = {}) {
  const valueMutations = OPERATIONS[operationId].queryNames.map(name =>
    createReplacement(query[name] ?? OPTIONAL_QUERY_VALUES[name] ?? 'text').map(value => ({
      ...query,
      [name]: value,
    })),
  );
  const cursorMutations = (VALID_CURSORS[operationId] ?? [])
    .flatMap(listFieldMutations)
    .map(mutation => mutation.map(content => ({ ...query, cursor: encodeCursor(content) })));
  return [...valueMutations, ...cursorMutations];
}

/** Returns one arbitrary for each part of a valid `request`: a copy with that part replaced. */
export function listRequestMutations(operationId, request) {
  const mutationsByKey = {
    params: listFieldMutations(request.params),
    query: listQueryMutations(operationId, request.query),
    body: request.body ? listValueMutations(request.body) : [],
    file: request.file ? [createFileReplacement(request.file)] : [],
  };
  const requestMutations = Object.entries(mutationsByKey).flatMap(([key, mutations]) =>
    mutations.map(mutation => mutation.map(value => ({ ...request, [key]: value }))),
  );
  const unexpectedBody = createReplacement({}).map(body => ({ body }));
  return requestMutations.length > 0 ? requestMutations : [unexpectedBody];
}
