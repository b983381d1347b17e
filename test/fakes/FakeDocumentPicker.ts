import type { DocumentPicker } from '../../src/platform/types';
import type { PickedFile } from '../../src/types/files';

export class FakeDocumentPicker implements DocumentPicker {
  /** A file from `FakeFileStore.createFile`, or null to cancel the picker. */
  nextFile: PickedFile | null = null;

  async pickDocument() {
    return this.nextFile;
  }
}
