import { NativeModules } from 'react-native';

const createResizedImage = jest.fn();
NativeModules.ImageResizer = { createResizedImage };
// The library reads its native module when it is imported.
const { imageResizer } = require('./imageResizer');

const original = { uri: 'file:///tmp/1.heic', name: '1.heic', mimeType: 'image/heic' };
const options = { maxSideLength: 2048, quality: 85 };

beforeEach(() => {
  createResizedImage.mockResolvedValue({ uri: 'file:///cache/2.jpg', name: '2.jpg', size: 512 });
});

it('maps the resized image to a JPEG file', async () => {
  expect(await imageResizer.resizeToJpeg(original, options)).toEqual({
    uri: 'file:///cache/2.jpg',
    name: '2.jpg',
    mimeType: 'image/jpeg',
    byteCount: 512,
  });
});

it("configures the native module to remove the photo's metadata", async () => {
  await imageResizer.resizeToJpeg(original, options);

  const shouldKeepMetadata = createResizedImage.mock.lastCall.at(-1);
  expect(shouldKeepMetadata).toBe(false);
});
