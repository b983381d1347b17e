import { ApiError } from '../../utils/apiError';
import { createQueryClient } from './queryCache';

const FEED_KEY = ['news', 'list', {}];
const OTHER_FEED_KEY = ['news', 'list', { kind: 'news' }];
const DETAIL_KEY = ['news', 'detail', 'b'];

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});

function createList(items, nextCursor = null) {
  return { pages: [{ items, nextCursor }], pageParams: [null] };
}

function createItems(ids) {
  return [...ids].map(id => ({ id, title: 'Fair' }));
}

function receiveResponse(queryKey, data, meta?) {
  return queryClient.fetchQuery({ queryKey, queryFn: () => data, meta });
}

function listItems(queryKey) {
  return queryClient.getQueryData(queryKey).pages[0].items;
}

it('updates a detail from a newer list, and keeps its other fields', async () => {
  await receiveResponse(DETAIL_KEY, { id: 'b', title: 'Fair', history: [] });

  await receiveResponse(FEED_KEY, createList([{ id: 'b', title: 'Concert' }]));

  expect(queryClient.getQueryData(DETAIL_KEY)).toEqual({ id: 'b', title: 'Concert', history: [] });
});

it("updates a list's row from a newer detail", async () => {
  await receiveResponse(FEED_KEY, createList(createItems('b')));

  await receiveResponse(DETAIL_KEY, { id: 'b', title: 'Concert', history: [] });

  expect(listItems(FEED_KEY)).toEqual([{ id: 'b', title: 'Concert' }]);
});

it("updates Home's news from a newer detail", async () => {
  await receiveResponse(['home'], { latestNews: createItems('b') });

  await receiveResponse(DETAIL_KEY, { id: 'b', title: 'Concert' });

  expect(queryClient.getQueryData(['home']).latestNews).toEqual([{ id: 'b', title: 'Concert' }]);
});

it('keeps a copy that arrived after the request was sent', async () => {
  const updatedAt = Date.now() + 1000;
  queryClient.setQueryData(FEED_KEY, createList([{ id: 'b', title: 'Concert' }]), { updatedAt });

  await receiveResponse(DETAIL_KEY, { id: 'b', title: 'Fair' });

  expect(listItems(FEED_KEY)).toEqual([{ id: 'b', title: 'Concert' }]);
});

it('removes a record from Home when its detail returns 404', async () => {
  await receiveResponse(['home'], { latestNews: createItems('ab') });
  const error = new ApiError({ status: 404, code: 'not_found', detail: 'Not found' });

  await queryClient.prefetchQuery({ queryKey: DETAIL_KEY, queryFn: () => Promise.reject(error) });

  expect(queryClient.getQueryData(['home']).latestNews).toEqual(createItems('a'));
});

it.each([
  ['a complete list has lost', 'ac', null, 'ac'],
  ['a first page has lost', 'acd', 'next', 'ac'],
  ['no list has lost, although a new record has shifted the page', 'xab', 'next', 'abc'],
  ['no list has lost, although new records fill the page', 'xyz', 'next', 'abc'],
])('erases from older lists only what %s', async (_name, currentIds, nextCursor, expectedIds) => {
  await receiveResponse(OTHER_FEED_KEY, createList(createItems('abc')));
  await receiveResponse(FEED_KEY, createList(createItems('abc'), nextCursor));

  await receiveResponse(FEED_KEY, createList(createItems(currentIds), nextCursor));

  expect(listItems(OTHER_FEED_KEY)).toEqual(createItems(expectedIds));
});

it("keeps a record that has left a list because it no longer matches the list's filter", async () => {
  await receiveResponse(OTHER_FEED_KEY, createList(createItems('a')));
  await receiveResponse(FEED_KEY, createList(createItems('a')));

  await receiveResponse(FEED_KEY, createList([]), { isListed: () => false });

  expect(listItems(OTHER_FEED_KEY)).toEqual(createItems('a'));
});
