import { focusManager, QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './queryCache';
import {
  BATCH_DELAY_MS,
  FOREGROUND_DELAY_MS,
  scheduleRefetch,
  startForegroundRefetches,
} from './refetchBatches';

let queryClient;
let stopForegroundRefetches;

/** Mounts a loaded query, and returns its query function. */
function mountQuery(topic, options = {}) {
  const queryFn = jest.fn().mockResolvedValue('refetched');
  const defaults = { queryKey: [topic], queryFn, initialData: 'cached', refetchOnMount: false };
  new QueryObserver(queryClient, { ...defaults, ...options }).subscribe(() => undefined);
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  queryClient = createQueryClient();
  stopForegroundRefetches = startForegroundRefetches(queryClient);
});

afterEach(() => {
  stopForegroundRefetches();
  jest.useRealTimers();
});

it('refetches once for two calls within the delay', async () => {
  const queryFn = mountQuery('home');

  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS - 1);
  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches again for a call during the request', async () => {
  const queryFn = mountQuery('home').mockReturnValue(new Promise(() => undefined));
  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  await jest.advanceTimersByTimeAsync(BATCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('does not refetch a query that matches no filter', async () => {
  const queryFn = mountQuery('news');

  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  await jest.runAllTimersAsync();

  expect(queryFn).not.toHaveBeenCalled();
});

it('does not refetch in the background', async () => {
  const queryFn = mountQuery('home');

  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  focusManager.setFocused(false);
  await jest.runAllTimersAsync();

  expect(queryFn).not.toHaveBeenCalled();
});

it('runs a postponed refetch on the return to the foreground', async () => {
  const queryFn = mountQuery('config', { staleTime: Infinity });
  focusManager.setFocused(false);
  void scheduleRefetch(queryClient, { queryKey: ['config'] });
  await jest.runAllTimersAsync();

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(FOREGROUND_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('refetches once, and early, when a change follows the return to the foreground', async () => {
  const queryFn = mountQuery('home');
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  const startTimeMs = Date.now();

  void scheduleRefetch(queryClient, { queryKey: ['home'] });
  await jest.runAllTimersAsync();

  expect(queryFn).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryState(['home']).dataUpdatedAt).toBe(startTimeMs + BATCH_DELAY_MS);
});

it.each([
  [1, 0],
  [0, Infinity],
])('makes %i requests on the return with staleTime %d', async (expectedCount, staleTime) => {
  const queryFn = mountQuery('config', { staleTime });
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  await jest.advanceTimersByTimeAsync(FOREGROUND_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
