// Importing this module gives a test file its own server and database.
import { startTestServer } from './testServer';

// A refetch from the real server can unmount an element between its query and its use.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

let stopTestServer;

beforeAll(async () => {
  stopTestServer = await startTestServer();
});

afterAll(() => stopTestServer());
