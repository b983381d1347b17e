import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it.each([
  [{ didCancel: true }, { files: [] }],
  [{ errorCode: 'permission' }, { failure: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { failure: 'noCamera' }],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, { failure: 'unknown' }],
  [
    { assets: [{ uri: 'file:///tmp/1.heic', fileName: '1.heic', type: 'image/heic' }] },
    { files: [{ uri: 'file:///tmp/1.heic', name: '1.heic', mimeType: 'image/heic' }] },
  ],
])('maps the response %j to %j', async (response, expectedResult) => {
  launchCamera.mockResolvedValue(response);

  const result = await photoPicker.pickPhotos({ source: 'camera', maxCount: 1 });

  expect(result).toEqual(expectedResult);
});

it('limits the selection in the library to maxCount', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await photoPicker.pickPhotos({ source: 'library', maxCount: 3 });

  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 3 });
});
