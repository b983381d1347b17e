import type { ImageResizer } from '../../src/platform/types';

export const imageResizer: ImageResizer = {
  async resizeToJpeg({ uri }, { maxSideLength, quality }) {
    const response = await fetch(uri);
    const bitmap = await createImageBitmap(await response.blob());
    const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return {
      uri: URL.createObjectURL(blob),
      name: 'photo.jpg',
      mimeType: blob.type,
      byteCount: blob.size,
    };
  },
};
