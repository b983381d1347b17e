import { mkdir, mkdtemp, readdir, rm, utimes } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createProductionEnvironment } from '../../dev/localDeployment.js';
import { startServerProcess } from '../../dev/serverProcess.js';
import { MINUTE_MS } from '../../src/common/dates.js';
import { startSmtpServer } from '../support/smtpServer.js';
import {
  apiUrl,
  dependencies,
  factories,
  runJob,
  storageDirectory,
} from '../support/testServer.js';

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'quadra-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

async function startProductionProcess(temporaryDirectory) {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.stop);
  const environment = await createProductionEnvironment({
    databaseUrl: dependencies.config.DATABASE_URL,
    storageDirectory,
    smtpUrl: smtpServer.url,
    devToolsUrl: apiUrl,
  });
  const server = await startServerProcess(['dist/main.js'], {
    ...environment,
    TMPDIR: temporaryDirectory,
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

function startUnfinishedUpload(serverUrl, user) {
  const headers = {
    authorization: `Bearer ${user.accessToken}`,
    'content-type': 'multipart/form-data; boundary=end',
  };
  request(`${serverUrl}/uploads`, { method: 'POST', headers })
    .on('error', () => undefined)
    .write('--end\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nstart');
}

it('deletes an unfinished upload at shutdown', async () => {
  const directory = await createTemporaryDirectory();
  const server = await startProductionProcess(directory);
  startUnfinishedUpload(server.url, await factories.createUser());
  await expect.poll(() => readdir(directory), { timeout: 10_000 }).toHaveLength(1);

  await server.stop('SIGTERM');

  expect(await readdir(directory)).toEqual([]);
});

it.each([
  [0, 'quadra-upload-killed', 61],
  [1, 'quadra-upload-active', 5],
  [1, 'other-program', 61],
])('keeps %i of directory %s after %i minutes', async (expectedCount, name, ageMinutes) => {
  const directory = await createTemporaryDirectory();
  const modifiedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
  await mkdir(join(directory, name));
  await utimes(join(directory, name), modifiedAt, modifiedAt);
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(() => void vi.unstubAllEnvs());

  await runJob('delete_abandoned_uploads');

  expect(await readdir(directory)).toHaveLength(expectedCount);
});
