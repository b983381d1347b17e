import type { DocumentPicker, PickedFile } from '../../src/platform/types';

export class FakeDocumentPicker implements DocumentPicker {
  /** A file from `FakeFileStore.createFile`, or null to cancel the picker. */
  nextFile: PickedFile | null = null;

  async pickDocument() {
    return this.nextFile;
  }
}
