import { CACHE_MAX_LENGTH, serializeQueryCache } from './serializeQueryCache';

// The cache has room for only one query with this text.
const LARGE_TEXT = 'a'.repeat(CACHE_MAX_LENGTH * 0.6);

function createQuery(topic, dataUpdatedAt, data) {
  return { queryKey: [topic], state: { dataUpdatedAt, data: { text: LARGE_TEXT, ...data } } };
}

function serializeQueries(queries) {
  return serializeQueryCache({ clientState: { queries, mutations: [] } });
}

function listStoredTopics(queries) {
  return JSON.parse(serializeQueries(queries)).clientState.queries.map(query => query.queryKey[0]);
}

it('keeps every query of a cache below the limit', () => {
  const queries = [createQuery('news', 1, { text: '' }), createQuery('invoices', 2)];

  expect(listStoredTopics(queries)).toEqual(['news', 'invoices']);
});

it('evicts the least recently updated query', () => {
  const queries = [createQuery('news', 1), createQuery('invoices', 2)];

  expect(listStoredTopics(queries)).toEqual(['invoices']);
});

it('does not let one oversized query evict the others', () => {
  const oversizedQuery = createQuery('invoices', 2, { text: LARGE_TEXT.repeat(2) });

  expect(listStoredTopics([createQuery('news', 1), oversizedQuery])).toEqual(['news']);
});

it.each([
  ['config', {}],
  ['home', {}],
  ['requests', { pass: { isRevoked: false, validTo: '2999-01-01T00:00:00Z' } }],
])('prefers %s with %j to a newer query', (topic, data) => {
  expect(listStoredTopics([createQuery(topic, 1, data), createQuery('news', 2)])).toEqual([topic]);
});

it('evicts an expired pass', () => {
  const pass = { isRevoked: false, validTo: '2000-01-01T00:00:00Z' };
  const queries = [createQuery('requests', 1, { pass }), createQuery('news', 2)];

  expect(listStoredTopics(queries)).toEqual(['news']);
});

it("stays below Android's row limit with three-byte characters", () => {
  const queries = Array(1000).fill(createQuery('news', 1, { text: '語'.repeat(2000) }));

  expect(new TextEncoder().encode(serializeQueries(queries)).length).toBeLessThan(2_000_000);
});
