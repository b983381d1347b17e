import type { DocumentKind, DocumentPicker } from '../../src/platform/types';
import { openFileDialog } from './fileDialog';

const FILE_EXTENSIONS: Record<DocumentKind, string> = {
  pdf: '.pdf',
  spreadsheet: '.csv,.txt,.xlsx',
  bankStatement: '',
};

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    const [file] = await openFileDialog({ accept: FILE_EXTENSIONS[kind], multiple: false });
    return file ?? null;
  },
};
