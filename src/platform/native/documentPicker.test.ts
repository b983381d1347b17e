import { NativeModules, Platform } from 'react-native';
import { documentPicker } from './documentPicker';

const pick = jest.fn();
const keepLocalCopy = jest.fn();
NativeModules.RNDocumentPicker = { pick, keepLocalCopy };

const uri = 'content://downloads/1';
const localUri = 'file:///cache/7f3a/document';

beforeEach(() => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', sourceUri: uri, localUri }]);
});

it('returns a local copy of the picked document', async () => {
  pick.mockResolvedValue([{ uri, name: 'Lease.pdf', type: 'application/pdf', size: 512 }]);

  expect(await documentPicker.pickDocument('pdf')).toEqual({
    uri: localUri,
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
    byteCount: 512,
  });
});

it('accepts a document whose provider reports no metadata', async () => {
  pick.mockResolvedValue([{ uri, name: null, type: null, size: null }]);

  expect(await documentPicker.pickDocument('spreadsheet')).toEqual({
    uri: localUri,
    name: 'spreadsheet',
    mimeType: 'application/octet-stream',
    byteCount: null,
  });
});

it('offers files of every type for a bank statement', async () => {
  pick.mockResolvedValue([{ uri, name: 'December.sta', type: null, size: 512 }]);

  await documentPicker.pickDocument('bankStatement');

  const expectedType = Platform.select({ ios: 'public.item', android: '*/*' });
  expect(pick).toHaveBeenLastCalledWith(expect.objectContaining({ type: [expectedType] }));
});

it('rejects a document that its provider cannot deliver', async () => {
  pick.mockResolvedValue([{ uri, name: 'Lease.pdf', type: 'application/pdf', size: 512 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', sourceUri: uri, copyError: 'No network' }]);

  await expect(documentPicker.pickDocument('pdf')).rejects.toMatchObject({
    problem: { fieldErrors: { file: { code: 'file_unavailable' } } },
  });
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('pdf')).toBeNull();
});

it('rejects on any other error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);

  await expect(documentPicker.pickDocument('pdf')).rejects.toBe(error);
});

it.each([
  ['pdf', { android: 'application/pdf', ios: 'com.adobe.pdf' }],
  ['spreadsheet', { android: 'text/csv', ios: 'public.comma-separated-values-text' }],
])("requests a %s by the platform's type identifier", async (kind, expectedTypes) => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await documentPicker.pickDocument(kind);

  expect(pick.mock.lastCall[0].type).toContain(Platform.select(expectedTypes));
});
