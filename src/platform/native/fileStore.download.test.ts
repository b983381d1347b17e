import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { StorageFullError } from '../StorageFullError';
import { fileStore } from './fileStore';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/Caches', DocumentDir: '/Documents' } },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const contentByPath = new Map();

function listPathsUnder(prefix) {
  return [...contentByPath.keys()].filter(path => path.startsWith(prefix));
}

beforeEach(() => {
  contentByPath.clear();
  Object.assign(BlobUtil.fs, {
    mkdir: async () => true,
    writeFile: async (path, content) => contentByPath.set(path, content),
    exists: async path => listPathsUnder(path).length > 0,
    stat: async path => ({ size: contentByPath.get(path).length }),
    unlink: async path => listPathsUnder(path).forEach(child => contentByPath.delete(child)),
    cp: async (source, destination) => contentByPath.set(destination, contentByPath.get(source)),
    mv: async (source, destination) => {
      contentByPath.set(destination, contentByPath.get(source));
      contentByPath.delete(source);
    },
  });
});

/** As BlobUtil does, the task writes the body to its path whatever the status or the outcome is. */
function downloadFile({ status = 200, headers = {}, body = '%PDF', total = 4, error }, request) {
  BlobUtil.config = ({ path }) => ({
    fetch() {
      contentByPath.set(path, body);
      const controls = {};
      const task = new Promise((resolve, reject) => {
        controls.cancel = () => reject(new Error('canceled'));
        controls.progress = listener => {
          setTimeout(() => {
            listener(2, total);
            return error ? reject(error) : resolve({ info: () => ({ status, headers }) });
          });
          return task;
        };
      });
      return Object.assign(task, controls);
    },
  });
  return fileStore.downloadFile({
    url: 'https://quadra.example/contracts/1/pdf',
    headers: {},
    name: 'Contract A-1.pdf',
    mimeType: 'application/pdf',
    isPersisted: true,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...request,
  });
}

it('keeps a persisted download only in the documents directory', async () => {
  await downloadFile({});

  expect([...contentByPath]).toEqual([[expect.stringMatching(/^\/Documents\/.*\.pdf$/), '%PDF']]);
});

it('keeps two persisted downloads that have the same name', async () => {
  await downloadFile({ body: 'first' });
  await downloadFile({ body: 'second' });

  expect([...contentByPath.values()]).toEqual(['first', 'second']);
});

it.each(['ETag', 'Etag', 'etag'])('reads the header %s', async name => {
  const { etag } = await downloadFile({ headers: { [name]: '"v1"' } });

  expect(etag).toBe('"v1"');
});

it.each([
  [4, 4],
  [-1, null],
])('reports a native total of %i as %p', async (total, totalBytes) => {
  const onProgress = jest.fn();

  await downloadFile({ total }, { onProgress });

  expect(onProgress).toHaveBeenCalledWith({ receivedBytes: 2, totalBytes });
});

it('does not replace a download with the body of an error response', async () => {
  await downloadFile({}, { isPersisted: false });

  await downloadFile({ status: 404, body: '{}' }, { isPersisted: false });

  expect([...contentByPath.values()]).toEqual(['%PDF']);
});

it.each([
  ['is interrupted', { error: new Error('Download interrupted.') }, 'interrupted'],
  ['is shorter than Content-Length', { headers: { 'Content-Length': '9' } }, 'has 4 bytes'],
])('keeps nothing of a body that %s', async (_description, response, expectedMessage) => {
  await expect(downloadFile(response)).rejects.toThrow(expectedMessage);

  expect(contentByPath.size).toBe(0);
});

it.each([
  ['an interruption, as on Android', { error: new Error('Download interrupted.') }],
  ['a truncated file, as on iOS', { headers: { 'Content-Length': '9' } }],
])('detects a full disk behind %s', async (_description, response) => {
  BlobUtil.fs.writeFile = jest.fn().mockRejectedValue(new Error('ENOSPC'));

  await expect(downloadFile(response)).rejects.toBeInstanceOf(StorageFullError);
});

it('truncates a name that exceeds 255 bytes', async () => {
  const { file } = await downloadFile({}, { name: `${'Д'.repeat(200)}.p7s`, isPersisted: false });

  expect(file.uri).toBe(`file:///Caches/downloads/${'Д'.repeat(60)}.p7s`);
});

it('keeps two downloads whose long ASCII names differ only at the end', async () => {
  await downloadFile({}, { name: `${'a'.repeat(120)}-full.jpg`, isPersisted: false });
  await downloadFile({}, { name: `${'a'.repeat(120)}-thumbnail.jpg`, isPersisted: false });

  expect(contentByPath.size).toBe(2);
});

it('opens the share sheet so that a dismissal is not an error', async () => {
  const { file } = await downloadFile({});

  await fileStore.shareFile(file);

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

it('cancels the native task when the signal aborts', async () => {
  const controller = new AbortController();
  const request = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(downloadFile({}, request)).rejects.toThrow('canceled');
});

it.each([
  ['Contract A/1.pdf', 'Contract-A-1.pdf'],
  [`${'Д'.repeat(200)}.pdf`, `${'Д'.repeat(60)}.pdf`],
])('shares a persisted download from the cache directory (%#)', async (name, expectedName) => {
  const { file } = await downloadFile({}, { name });

  await fileStore.shareFile(file);

  expect(Share.open.mock.lastCall[0].url).toBe(`file:///Caches/downloads/${expectedName}`);
});

it('deletes every download, but no queued photo', async () => {
  contentByPath.set('/Documents/persisted/queued.jpg', 'photo');
  await downloadFile({});
  await downloadFile({}, { isPersisted: false });

  await fileStore.deleteDownloads();

  expect([...contentByPath.values()]).toEqual(['photo']);
});
