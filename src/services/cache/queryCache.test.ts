import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { ApiError } from '../../utils/apiError';
import { createQueryClient } from './queryCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['unreachable', 2],
  ['timeout', 1],
])(
  'fetches a query that fails with "%s" %i time(s) across a reconnect',
  async (code, expectedCount) => {
    const queryClient = createQueryClient();
    queryClient.mount();
    const queryFn = jest.fn().mockRejectedValue(new ApiError({ code, detail: 'No response' }));
    new QueryObserver(queryClient, { queryKey: ['classes'], queryFn }).subscribe(jest.fn());
    await jest.runAllTimersAsync();

    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await jest.runAllTimersAsync();

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);
