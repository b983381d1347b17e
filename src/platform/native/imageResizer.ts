import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../types';

export const imageResizer: ImageResizer = {
  async resizeToJpeg(file, { maxSideLength, quality }) {
    const rotationDegrees = 0;
    // Null selects the cache directory.
    const outputDirectory = null;
    const shouldKeepMetadata = false;

    const { uri, name, size } = await NativeImageResizer.createResizedImage(
      file.uri,
      maxSideLength,
      maxSideLength,
      'JPEG',
      quality,
      rotationDegrees,
      outputDirectory,
      shouldKeepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, name, mimeType: 'image/jpeg', byteCount: size };
  },
};
