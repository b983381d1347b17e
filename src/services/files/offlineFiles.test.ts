import { onlineManager } from '@tanstack/react-query';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';
import { useSessionStore } from '../../stores/sessionStore';
import { configureApiClient } from '../apiClient';
import { eraseInaccessibleCopies, OFFLINE_COPY_MAX_COUNT, openRemoteFile } from './offlineFiles';

const handleRequest = jest.fn();
const server = createServer(handleRequest);
let fileStore;

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  configureApiClient(`http://127.0.0.1:${server.address().port}`, jest.fn());
});

afterAll(() => server.close().closeAllConnections());

beforeEach(async () => {
  fileStore = new FakeFileStore();
  const memberships = [{ id: 'tenancy', status: 'active' }];
  useSessionStore.setState({ accessToken: 'token', user: { roles: [], memberships } });
  respondWith(200, 'original');
  await openFile();
  handleRequest.mockClear();
});

function respondWith(status, content = '') {
  handleRequest.mockImplementation((_req, res) =>
    res.writeHead(status, { etag: `"${content}"` }).end(content),
  );
}

async function openFile(path = '/contracts/1/pdf', options) {
  const remoteFile = { path, name: 'Contract.pdf', mimeType: 'application/pdf' };
  const { resolvedUri, isCurrent } = await openRemoteFile(fileStore, remoteFile, options);
  return { content: String(fileStore.downloads.get(resolvedUri)), isCurrent };
}

function listStoredContents() {
  return [...fileStore.downloads.values()].map(String);
}

describe('openRemoteFile', () => {
  it('reuses a copy whose ETag the server confirms', async () => {
    respondWith(304);

    expect(await openFile()).toEqual({ content: 'original', isCurrent: true });
    expect(handleRequest.mock.lastCall[0].headers['if-none-match']).toBe('"original"');
  });

  it('replaces the copy of a changed file', async () => {
    respondWith(200, 'amended');

    await openFile();

    expect(listStoredContents()).toEqual(['amended']);
  });

  it('opens the copy of its own path while offline, whatever the name is', async () => {
    respondWith(200, 'other');
    await openFile('/contracts/2/pdf');
    onlineManager.setOnline(false);

    expect(await openFile()).toEqual({ content: 'original', isCurrent: false });
  });

  it.each([429, 500, 503])('marks the copy as not current after a %i', async status => {
    respondWith(status);

    expect(await openFile()).toEqual({ content: 'original', isCurrent: false });
  });

  it('keeps the copy when a download is cut off', async () => {
    handleRequest.mockImplementation((_req, res) =>
      res.writeHead(200, { 'content-length': 100 }).write('amen', () => res.destroy()),
    );

    expect(await openFile()).toEqual({ content: 'original', isCurrent: false });
  });

  it.each([403, 404])('erases the copy after a %i', async status => {
    respondWith(status);

    await expect(openFile()).rejects.toMatchObject({ status });

    expect(listStoredContents()).toEqual([]);
  });

  it('sends no ETag for a copy whose file is missing', async () => {
    jest.spyOn(fileStore, 'resolveUri').mockRejectedValueOnce(new Error('ENOENT'));

    await openFile();

    expect(handleRequest.mock.lastCall[0].headers).not.toHaveProperty('if-none-match');
  });

  it('discards a download that completes after sign-out', async () => {
    respondWith(200, 'late');
    const onProgress = () => useSessionStore.setState({ accessToken: null });

    await expect(openFile('/contracts/2/pdf', { onProgress })).rejects.toThrow('session ended');

    expect(listStoredContents()).not.toContain('late');
  });

  it('evicts the oldest copy beyond the limit', async () => {
    respondWith(200, 'newer');
    const paths = Array.from({ length: OFFLINE_COPY_MAX_COUNT }, (_, index) => `/files/${index}`);

    await Promise.all(paths.map(path => openFile(path)));

    expect(listStoredContents()).toEqual(paths.map(() => 'newer'));
  });
});

describe('eraseInaccessibleCopies', () => {
  it.each([
    [200, ['original']],
    [503, []],
    [404, []],
  ])('after a revocation and a %i, keeps %j', async (status, expectedContents) => {
    useSessionStore.setState({ user: { roles: [], memberships: [] } });
    respondWith(status);

    await eraseInaccessibleCopies(fileStore);

    expect(listStoredContents()).toEqual(expectedContents);
  });

  it('keeps a copy whose check fails after a new membership', async () => {
    const memberships = ['tenancy', 'school'].map(id => ({ id, status: 'active' }));
    useSessionStore.setState({ user: { roles: [], memberships } });
    respondWith(503);

    await eraseInaccessibleCopies(fileStore);

    expect(listStoredContents()).toEqual(['original']);
  });

  it.each([
    [23, 0],
    [25, 1],
  ])('%i hours after the last check, sends %i requests', async (hourCount, expectedCount) => {
    const laterTimeMs = Date.now() + hourCount * 3_600_000;
    jest.spyOn(Date, 'now').mockReturnValueOnce(laterTimeMs);

    await eraseInaccessibleCopies(fileStore);

    expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
  });
});
