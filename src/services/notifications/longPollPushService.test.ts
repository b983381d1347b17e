import { focusManager, onlineManager } from '@tanstack/react-query';
import { setUpApiProxy } from '../../../test/support/apiProxy';
import { apiClient, configureApiClient } from '../apiClient';
import { getPollDelayMs, LongPollPushService } from './longPollPushService';

const message = { topics: ['invoices'], alerts: [] };
const proxy = setUpApiProxy();

describe('LongPollPushService', () => {
  let pushService;
  let unregister;
  let getSpy;

  beforeEach(() => {
    configureApiClient(proxy.url, jest.fn());
    getSpy = jest.spyOn(apiClient, 'get');
    pushService = new LongPollPushService();
    unregister = pushService.register();
  });

  afterEach(() => {
    unregister();
    getSpy.mockRestore();
  });

  async function respondToNextPoll(status, body) {
    const sendResponse = await proxy.holdRequest('/push');
    await sendResponse(status, body);
  }

  function getLatestRequest() {
    return getSpy.mock.lastCall[1];
  }

  it('delivers a message after a failed poll', async () => {
    const nextMessage = new Promise(resolve => pushService.onMessage(resolve));

    await respondToNextPoll(500, { status: 500, code: 'internal_error' });
    await respondToNextPoll(200, { cursor: '7:7:', message });

    expect(await nextMessage).toEqual(message);
  });

  it('stays online when a gateway times a poll out', async () => {
    await respondToNextPoll(504, 'Gateway Timeout');
    await getSpy.mock.results[0].value.catch(() => undefined);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it.each([
    ['moves to the background', () => focusManager.setFocused(false)],
    ['goes offline', () => onlineManager.setOnline(false)],
    ['unregisters', () => unregister()],
  ])('aborts the poll when the app %s', async (_description, changeState) => {
    await proxy.holdRequest('/push');

    changeState();

    expect(getLatestRequest().signal.aborted).toBe(true);
  });

  it('resumes from its cursor when the app returns to the foreground', async () => {
    await respondToNextPoll(200, { cursor: '7:7:' });
    await proxy.holdRequest('/push');

    focusManager.setFocused(false);
    focusManager.setFocused(true);

    expect(getLatestRequest().signal.aborted).toBe(false);
    expect(getLatestRequest().params).toEqual({ cursor: '7:7:' });
  });
});

describe('getPollDelayMs', () => {
  it.each([
    [1, 500, 1000],
    [3, 2000, 4000],
    [2000, 15_000, 30_000],
  ])('after %i failures is from %i to %i', (failureCount, minDelayMs, maxDelayMs) => {
    const delayMs = getPollDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(minDelayMs);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  });
});
