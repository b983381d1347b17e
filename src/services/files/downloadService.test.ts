import '../../config/i18n';
import { StorageFullError } from '../../platform/StorageFullError';
import { getErrorMessage } from '../../utils/errorMessages';
import { downloadFile } from './downloadService';

const remoteFile = { path: '/contracts/1/pdf', name: 'Contract.pdf', mimeType: 'application/pdf' };

/** A download that takes five minutes, and receives data every `intervalMs`. */
function createSlowFileStore(intervalMs) {
  return {
    downloadFile: ({ name, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        setInterval(() => onProgress({ receivedBytes: 1, totalBytes: null }), intervalMs);
        setTimeout(() => resolve({ status: 200, file: { name } }), 300_000);
        signal.addEventListener('abort', () => reject(new Error('canceled')));
      }),
  };
}

beforeEach(() => void jest.useFakeTimers());

async function runDownload(intervalMs) {
  const result = downloadFile(createSlowFileStore(intervalMs), remoteFile).catch(error => error);
  await jest.advanceTimersByTimeAsync(300_000);
  jest.useRealTimers();
  return result;
}

it('completes a slow download that keeps receiving data', async () => {
  expect(await runDownload(14_000)).toEqual({ name: 'Contract.pdf' });
});

it('times out after 15 seconds without data', async () => {
  expect(await runDownload(16_000)).toMatchObject({ code: 'timeout' });
});

it('reports a full disk instead of a lost connection', async () => {
  jest.useRealTimers();
  const fileStore = { downloadFile: jest.fn().mockRejectedValue(new StorageFullError()) };

  const message = await downloadFile(fileStore, remoteFile).catch(getErrorMessage);

  expect(message).toContain('storage is full');
});
