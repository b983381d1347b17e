// Importing this module gives a test file its own server and database.
import { startTestServer } from './testServer';

let stopTestServer;

beforeAll(async () => {
  stopTestServer = await startTestServer();
});

afterAll(() => stopTestServer());
