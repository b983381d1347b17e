import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { setUpApiProxy } from '../../../test/support/apiProxy';
import { apiClient, configureApiClient } from '../apiClient';
import { ServerErrorReporter } from './ServerErrorReporter';

const proxy = setUpApiProxy();
/** The `errorCode` of each report that the server accepted. */
let acceptedCodes;
let stopDelivery;

beforeEach(() => {
  acceptedCodes = [];
  configureApiClient(proxy.url, jest.fn());
  apiClient.interceptors.response.use(response => {
    acceptedCodes.push(JSON.parse(response.config.data).errorCode);
    return response;
  });
});

afterEach(() => stopDelivery());

function startReporter() {
  const reporter = new ServerErrorReporter();
  stopDelivery = reporter.startDelivery();
  return reporter;
}

function reportErrors(reporter, codes) {
  return Promise.all(
    codes.map(code => reporter.reportError(Object.assign(new Error(), { code }), 'action')),
  );
}

function expectAcceptedCodes(expectedCodes) {
  return waitFor(() => expect(acceptedCodes).toEqual(expectedCodes));
}

it('sends a repeated error once', async () => {
  await reportErrors(startReporter(), ['FIRST', 'FIRST', 'SECOND']);

  await expectAcceptedCodes(['FIRST', 'SECOND']);
});

it('sends the report of a crash at the next launch', async () => {
  await reportErrors(new ServerErrorReporter(), ['CRASH']);

  startReporter();

  await expectAcceptedCodes(['CRASH']);
});

it('sends a report again after reconnecting', async () => {
  proxy.disconnect();
  await reportErrors(startReporter(), ['OFFLINE']);
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));

  proxy.isReachable = true;
  onlineManager.setOnline(true);

  await expectAcceptedCodes(['OFFLINE']);
});

it('drops a report that the server rejects', async () => {
  proxy.respondOnce('/error-reports', 429, { status: 429, code: 'rate_limited' });

  await reportErrors(startReporter(), ['REJECTED', 'ACCEPTED']);

  await expectAcceptedCodes(['ACCEPTED']);
});

it('keeps ten reports of one launch', async () => {
  const codes = Array.from({ length: 11 }, (_, index) => `CODE_${index}`);
  await reportErrors(new ServerErrorReporter(), codes);
  const nextReporter = startReporter();
  await waitFor(() => expect(acceptedCodes).toContain('CODE_9'));

  await reportErrors(nextReporter, ['NEXT_LAUNCH']);

  await expectAcceptedCodes([...codes.slice(0, 10), 'NEXT_LAUNCH']);
});
