import BlobUtil from 'react-native-blob-util';
import { fileStore } from './fileStore';

jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {},
    cp: jest.fn(),
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const { fs } = BlobUtil;
const photo = { uri: 'file:///My%20Cache/1.jpg', name: '1.jpg', mimeType: 'image/jpeg' };

beforeEach(() => {
  jest.clearAllMocks();
  fs.dirs.DocumentDir = '/containers/old/Documents';
  fs.exists.mockResolvedValue(true);
  fs.mkdir.mockResolvedValue(true);
});

it('copies a file by its decoded path', async () => {
  await fileStore.persistFile(photo);

  expect(fs.cp).toHaveBeenCalledWith('/My Cache/1.jpg', expect.stringContaining('/Documents/'));
});

it('persists a file when its directory already exists', async () => {
  fs.mkdir.mockRejectedValue(new Error('EEXIST'));

  await expect(fileStore.persistFile(photo)).resolves.toMatchObject({ name: '1.jpg' });
});

it("resolves a persisted file after the app's container has moved", async () => {
  const persistedFile = await fileStore.persistFile(photo);
  const [, oldPath] = fs.cp.mock.lastCall;
  fs.dirs.DocumentDir = '/containers/new/Documents';

  const uri = await fileStore.resolveUri(persistedFile);

  expect(uri).toBe(`file://${oldPath.replace('/old/', '/new/')}`);
});

it('builds no request body for a persisted file that is missing', async () => {
  const persistedFile = await fileStore.persistFile(photo);
  fs.exists.mockResolvedValue(false);

  await expect(fileStore.createFormData(persistedFile)).rejects.toThrow('does not exist');
});

it('deletes the persisted copy', async () => {
  const persistedFile = await fileStore.persistFile(photo);

  await fileStore.deletePersistedFile(persistedFile);

  expect(fs.unlink).toHaveBeenCalledWith(fs.cp.mock.lastCall[1]);
});

it('writes generated content to the cache directory, which the share sheet can read', async () => {
  const { uri } = await fileStore.writeFile({ name: 'QR code.png', mimeType: 'image/png' }, 'UE5H');

  expect(uri).toMatch(/\/downloads\/QR-code\.png$/);
  expect(fs.writeFile).toHaveBeenCalledWith(uri.replace('file://', ''), 'UE5H', 'base64');
});
