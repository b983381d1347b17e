import type { PhotoPicker, PhotoPickResult } from '../../src/platform/types';

export class FakePhotoPicker implements PhotoPicker {
  /** Its files come from `FakeFileStore.createFile`. No files cancels the picker. */
  nextResult: PhotoPickResult = { files: [] };

  async pickPhotos() {
    return this.nextResult;
  }
}
